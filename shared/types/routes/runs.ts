export interface RunRoutes {
  RunDetail: { runId: string };
  RunTrim: { runId: string };
  ShareComposer: { runId: string };
  TreadmillRunEditor: undefined;
}
