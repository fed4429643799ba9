export { MissionCard } from './components/MissionCard';
export { DIRECTION_SCREENS } from './routes';
export { DirectionScreen } from './screens/DirectionScreen';
