export type GuideParamList = {
  Guide: { topic?: string };
};
