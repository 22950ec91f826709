import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CategorySwitches } from '../../components/profile/CategorySwitches';
import { StackScreen } from '../../components/StackScreen';
import { CATEGORIES, type Category } from '../../domain/entities/category';
import { applyEnabledCategories } from '../../domain/profile/profileForm';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

export function TrackedCategoriesScreen(): ReactElement {
  const { t } = useLocalization();
  const services = useServices();
  const profile = useProfile();
  // The profile reloads after each write, and a quick second toggle must not start from the old list.
  const [enabledCategories, setEnabledCategories] = useState(
    profile.enabledCategories,
  );
  const saveAction = useAction(async (categories: Category[]) => {
    await services.profile.updateProfile(
      applyEnabledCategories(profile, categories),
    );
    setEnabledCategories(categories);
  });

  return (
    <StackScreen title={t('settings.tracking.title')}>
      <AppText tone="muted">{t('settings.tracking.message')}</AppText>
      <CategorySwitches
        categories={CATEGORIES}
        enabledCategories={enabledCategories}
        onChange={saveAction.run}
      />
    </StackScreen>
  );
}
