export { SeriesRow } from './components/SeriesRow';
export { TaskRow } from './components/TaskRow';
export { PLANNER_SCREENS } from './routes';
export { TodayScreen } from './screens/TodayScreen';
