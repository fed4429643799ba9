export { MeditationActions } from './components/MeditationActions';
export { MeditationAnnouncer } from './components/MeditationAnnouncer';
export { MeditationBar } from './components/MeditationBar';
export { MeditationSegment } from './components/MeditationSegment';
export { MeditationSessionRow } from './components/MeditationSessionRow';
export { useStartMeditation } from './hooks/useStartMeditation';
export { MEDITATION_SCREENS } from './routes';
