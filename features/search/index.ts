export { SEARCH_SCREENS } from './routes';
