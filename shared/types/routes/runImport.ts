export interface RunImportRoutes {
  RunImport: undefined;
}
