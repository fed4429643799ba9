export interface SettingsRoutes {
  Settings: undefined;
}
