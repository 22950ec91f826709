import type { ReactElement } from 'react';
import {
  type ReminderPermission,
  usePermissionAction,
} from '../../hooks/reminders/usePermissionAction';
import { useLocalization } from '../../hooks/useLocalization';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';

const PERMISSION_ICONS = {
  notifications: 'bell-outline',
  exactAlarms: 'alarm',
} as const;
const STATUS_TONES = {
  granted: 'primary',
  denied: 'danger',
  undetermined: 'neutral',
} as const;

type Props = {
  permission: ReminderPermission;
  status: keyof typeof STATUS_TONES;
};

export function PermissionRow({ permission, status }: Props): ReactElement {
  const { t } = useLocalization();
  const changePermission = usePermissionAction();
  return (
    <ListRow
      icon={PERMISSION_ICONS[permission]}
      title={t(`reminders.settings.${permission}`)}
      trailing={
        <Badge
          label={t(`reminders.settings.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      hasChevron
      onPress={() => changePermission(permission)}
    />
  );
}
