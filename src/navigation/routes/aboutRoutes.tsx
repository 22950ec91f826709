import { AboutScreen } from '../../screens/about/AboutScreen';
import { LicenseScreen } from '../../screens/about/LicenseScreen';
import { RootStack } from '../RootStack';

export const aboutRoutes = (
  <>
    <RootStack.Screen name="About" getComponent={() => AboutScreen} />
    <RootStack.Screen name="License" getComponent={() => LicenseScreen} />
  </>
);
