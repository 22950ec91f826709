export type CareParamList = {
  Targets: undefined;
  Collections: undefined;
  EmergencyCard: undefined;
};
