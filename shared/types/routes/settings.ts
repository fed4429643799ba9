export interface SettingsRoutes {
  Settings: undefined;
  Export: undefined;
  Restore: undefined;
  Erase: undefined;
}
