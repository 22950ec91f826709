import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocalization } from '../hooks/useLocalization';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();

  function goBack(): void {
    // A second tap during the transition would also close the screen underneath.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      icon="chevron-left"
      variant={isCompact ? 'plain' : 'outlined'}
      accessibilityLabel={t('common.back')}
      onPress={goBack}
    />
  );
}
