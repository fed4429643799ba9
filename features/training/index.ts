export { TRAINING_SCREENS } from './routes';
