export { MeditationActions } from './components/MeditationActions';
export { MeditationSegment } from './components/MeditationSegment';
export { MeditationSessionRow } from './components/MeditationSessionRow';
export { MEDITATION_SCREENS } from './routes';
