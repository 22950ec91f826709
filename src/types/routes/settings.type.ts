export type SettingsParamList = {
  Settings: undefined;
  ProfileForm: undefined;
  TrackedCategories: undefined;
};
