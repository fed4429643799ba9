export { MEDITATION_SCREENS } from './routes';
