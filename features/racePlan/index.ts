export { RacePlanCard } from './components/RacePlanCard';
export { RACE_PLAN_SCREENS } from './routes';
