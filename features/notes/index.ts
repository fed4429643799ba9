export { NOTE_SCREENS } from './routes';
export { ScaffoldScreen as NotesScreen } from '@/shared/components/ScaffoldScreen';
