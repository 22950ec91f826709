import { SetupScreen } from '../../screens/onboarding/SetupScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { RootStack } from '../RootStack';

export const onboardingRoutes = (
  <>
    <RootStack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <RootStack.Screen name="Setup" getComponent={() => SetupScreen} />
  </>
);
