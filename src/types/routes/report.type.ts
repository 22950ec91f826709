export type ReportParamList = {
  Report: undefined;
};
