import { ProfileFormScreen } from '../../screens/settings/ProfileFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TrackedCategoriesScreen } from '../../screens/settings/TrackedCategoriesScreen';
import { RootStack } from '../RootStack';

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <RootStack.Screen
      name="ProfileForm"
      getComponent={() => ProfileFormScreen}
    />
    <RootStack.Screen
      name="TrackedCategories"
      getComponent={() => TrackedCategoriesScreen}
    />
  </>
);
