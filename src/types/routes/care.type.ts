export type CareParamList = {
  Targets: undefined;
  Collections: undefined;
  Collection: { collectionId: string };
  CollectionForm: { collectionId?: string };
  EmergencyCard: undefined;
  EmergencyCardForm: undefined;
};
