import notifee, {
  EventType,
  type Event,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import {
  reminderTargetSchema,
  type ReminderTarget,
} from '../domain/entities/reminderTarget';
import type { ReminderListener } from '../types/reminders.type';
import { asyncStorageFlagStore } from './asyncStorageFlagStore';

const HANDLED_KEYS_FLAG = 'notifee.handledIdempotencyKeys';
const MAX_HANDLED_KEY_COUNT = 100;

const pressSchema = z.object({
  notification: z.object({
    id: z.string(),
    data: z.object({
      idempotencyKey: z.string(),
      target: reminderTargetSchema,
    }),
  }),
  // Android omits it when it reads the initial notification from the launch intent.
  pressAction: z
    .object({ id: z.enum(['default', 'done', 'snooze']) })
    .default({ id: 'default' }),
});

const pressMutex = new Mutex();

export function buildNotificationData(
  target: ReminderTarget,
): Notification['data'] {
  // The notification id cannot be the key, because a repeated snooze reuses it.
  return { idempotencyKey: uuid.v4(), target };
}

/**
 * A press that launches the app arrives both as an event and as the initial notification.
 * The keys are persisted because Android repeats the latter after a JavaScript reload.
 */
function runOnce(
  idempotencyKey: string,
  operation: () => Promise<void>,
): Promise<void> {
  return pressMutex.runExclusive(async () => {
    const flag = await asyncStorageFlagStore.getFlag(HANDLED_KEYS_FLAG);
    const handledKeys = flag?.split(',') ?? [];
    if (handledKeys.includes(idempotencyKey)) {
      return;
    }
    await operation();
    await asyncStorageFlagStore.setFlag(
      HANDLED_KEYS_FLAG,
      [...handledKeys, idempotencyKey].slice(-MAX_HANDLED_KEY_COUNT).join(','),
    );
  });
}

async function dispatchPress(
  detail: EventDetail | null,
  listener: ReminderListener,
): Promise<void> {
  const press = pressSchema.safeParse(detail);
  if (!press.success) {
    return;
  }
  const { notification, pressAction } = press.data;
  await runOnce(notification.data.idempotencyKey, () =>
    listener({
      type: pressAction.id === 'default' ? 'open' : pressAction.id,
      notificationId: notification.id,
      target: notification.data.target,
    }),
  );
}

/** React Native logs the error of a rejected headless task and leaves it running until its timeout. */
function discardError(): void {}

export function subscribeToActions(listener: ReminderListener): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await dispatchPress(detail, listener).catch(discardError);
    } else if (type === EventType.DELIVERED) {
      await listener({ type: 'delivery' }).catch(discardError);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(detail => dispatchPress(detail, listener))
    .catch(discardError);
}
