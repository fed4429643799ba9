export { OpenedFilePrompt } from './components/OpenedFilePrompt';
export { ACTIVITY_FILE_SCREENS } from './routes';
