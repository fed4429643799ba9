export { PLANNER_SCREENS } from './routes';
export { ScaffoldScreen as TodayScreen } from '@/shared/components/ScaffoldScreen';
