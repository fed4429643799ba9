export { BackupsRow } from './components/BackupsRow';
export { BackupStatusLine } from './components/BackupStatusLine';
export { ExportRow } from './components/ExportRow';
export { RecoveryOptions } from './components/RecoveryOptions';
export { RestoreBackupButton } from './components/RestoreBackupButton';
export { BACKUP_SCREENS } from './routes';
