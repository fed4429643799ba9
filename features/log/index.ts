export { LogScreen } from './screens/LogScreen';
