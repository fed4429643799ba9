export { ACTIVITY_FILE_SCREENS } from './routes';
