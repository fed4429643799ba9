export { REVIEW_SCREENS } from './routes';
