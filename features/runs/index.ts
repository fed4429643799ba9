export { RunFallback } from './components/RunFallback';
export { RunOverview } from './components/RunOverview';
export { RUN_TILE_SIZE, RunRow } from './components/RunRow';
export { RunSummaryPrompts } from './components/RunSummaryPrompts';
export { WeeklyGoalProgress } from './components/WeeklyGoalProgress';
export { RUN_SCREENS } from './routes';
export { RunListScreen } from './screens/RunListScreen';
export { describeTotals, formatRunFigures } from './runText';
