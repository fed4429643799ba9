export { DueDateSheet } from './components/DueDateSheet';
export { MovedTasks } from './components/MovedTasks';
export { PagedTasks } from './components/PagedTasks';
export { TaskRow } from './components/TaskRow';
export { PLANNER_SCREENS } from './routes';
export { TodayScreen } from './screens/TodayScreen';
