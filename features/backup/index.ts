export { ExportRow } from './components/ExportRow';
export { BACKUP_SCREENS } from './routes';
