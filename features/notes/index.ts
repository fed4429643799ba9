export { NOTE_SCREENS } from './routes';
export { NotesScreen } from './screens/NotesScreen';
