export { WorkoutChart } from './components/WorkoutChart';
export { WorkoutFields } from './components/WorkoutFields';
export { WorkoutStepList } from './components/WorkoutStepList';
