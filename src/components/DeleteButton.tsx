import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/useLocalization';
import { IconButton } from './IconButton';

type Props = {
  /** Defaults to "Delete". */
  accessibilityLabel?: string;
  onPress(): void;
};

export function DeleteButton({
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <IconButton
      icon="trash-can-outline"
      tone="danger"
      accessibilityLabel={accessibilityLabel ?? t('common.delete')}
      onPress={onPress}
    />
  );
}
