import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/useLocalization';
import { Badge } from './Badge';

type Props = { flag: 'low' | 'high' };

export function RangeFlagBadge({ flag }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <Badge
      tone="danger"
      icon={flag === 'low' ? 'arrow-down' : 'arrow-up'}
      label={t(`common.${flag}`)}
    />
  );
}
