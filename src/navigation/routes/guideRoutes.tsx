import { GuideScreen } from '../../screens/guide/GuideScreen';
import { RootStack } from '../RootStack';

export const guideRoutes = (
  <RootStack.Screen name="Guide" getComponent={() => GuideScreen} />
);
