export { RUN_IMPORT_SCREENS } from './routes';
