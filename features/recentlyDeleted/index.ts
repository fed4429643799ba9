export { RECENTLY_DELETED_SCREENS } from './routes';
