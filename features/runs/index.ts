export { RunFallback } from './components/RunFallback';
export { RunOverview } from './components/RunOverview';
export { RunRow } from './components/RunRow';
export { RUN_SCREENS } from './routes';
export { RunListScreen } from './screens/RunListScreen';
export { formatRunFigures } from './runText';
