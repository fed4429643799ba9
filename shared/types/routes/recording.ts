export interface RecordingRoutes {
  RunSetup: { targetMeters?: number };
  LiveRun: undefined;
  /** A finished run of any source that is not saved yet. */
  RunSummary: { runId: string };
}
