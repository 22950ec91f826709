export type OnboardingParamList = {
  Welcome: undefined;
  Setup: undefined;
};
