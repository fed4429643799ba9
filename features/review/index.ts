export { ACTIVITY_STYLES } from './activityStyles';
export { REVIEW_SCREENS } from './routes';
