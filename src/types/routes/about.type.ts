export type AboutParamList = {
  About: undefined;
};
