export { ExerciseEntryRow } from './components/ExerciseEntryRow';
export { TrainingActions } from './components/TrainingActions';
export { TrainingSegment } from './components/TrainingSegment';
export { useCategoryCreation } from './hooks/useCategoryCreation';
export { TRAINING_SCREENS } from './routes';
