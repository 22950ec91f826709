import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { Appearance } from '../../constants/appearance';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { Preferences } from '../../services/preferences.service';
import type { Option } from '../../types/option.type';

type Props<Name extends 'language' | 'theme'> = Appearance & {
  name: Name;
  title: string;
  options: Option<Preferences[Name]>[];
};

function PreferenceRow<Name extends 'language' | 'theme'>({
  name,
  title,
  options,
  ...appearance
}: Props<Name>): ReactElement {
  const { preferences } = useServices();
  const value = usePreferences()[name];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const saveAction = useAction((nextValue: Preferences[Name]) =>
    preferences.updatePreferences({ [name]: nextValue }),
  );

  return (
    <>
      <ListRow
        {...appearance}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onChange={saveAction.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useLocalization();
  return (
    <PreferenceRow
      name="language"
      icon="translate"
      tone="teal"
      title={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.followSystem') },
        { value: 'en', label: 'English' },
        { value: 'fr', label: 'Français' },
      ]}
    />
  );
}

export function ThemeRow(): ReactElement {
  const { t } = useLocalization();
  return (
    <PreferenceRow
      name="theme"
      icon="theme-light-dark"
      tone="violet"
      title={t('settings.appearance')}
      options={[
        {
          value: 'system',
          label: t('settings.followSystem'),
          icon: 'cellphone',
        },
        {
          value: 'light',
          label: t('settings.light'),
          icon: 'white-balance-sunny',
        },
        { value: 'dark', label: t('settings.dark'), icon: 'weather-night' },
      ]}
    />
  );
}
