import type { ReactElement } from 'react';
import type { RangeFlag } from '../domain/parameters/rangeFlag';
import { useLocalization } from '../hooks/useLocalization';
import { Badge } from './Badge';

type Props = { flag: RangeFlag };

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
