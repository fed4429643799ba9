export { ExerciseEntryRow } from './components/ExerciseEntryRow';
export { TrainingActions } from './components/TrainingActions';
export { TrainingSegment } from './components/TrainingSegment';
export { TRAINING_SCREENS } from './routes';
