import type { ReactElement } from 'react';
import type {
  ReminderAction,
  ReminderTrigger,
} from '../../src/types/reminders.type';
import './systemUi.css';

const MAX_VISIBLE_COUNT = 3;

type Props = {
  notifications: ReminderTrigger[];
  onPress(notificationId: string, type: ReminderAction['type']): void;
  onDismiss(notificationId: string): void;
};

export function NotificationList({
  notifications,
  onPress,
  onDismiss,
}: Props): ReactElement {
  return (
    <div className="notification-list">
      {notifications
        .slice(-MAX_VISIBLE_COUNT)
        .map(({ id, title, body, buttons }) => (
          <section
            key={id}
            className="notification"
            aria-label={`Notification: ${title}`}
          >
            <button className="content" onClick={() => onPress(id, 'open')}>
              <small>Steadyline</small>
              <strong>{title}</strong>
              {body}
            </button>
            {buttons.map(({ action, label }) => (
              <button key={action} onClick={() => onPress(id, action)}>
                {label}
              </button>
            ))}
            <button onClick={() => onDismiss(id)}>Dismiss</button>
          </section>
        ))}
    </div>
  );
}
