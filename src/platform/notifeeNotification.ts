import notifee, {
  AndroidCategory,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type { ReminderButton, ReminderTrigger } from '../types/reminders.type';
import { buildNotificationData } from './notifeeActions';

export const CHANNEL_ID = 'reminders';

const SMALL_ICON_COLOR = '#047857';

const categoryMutex = new Mutex();

/** Registers the iOS category that shows `buttons`, and returns its id. */
async function registerCategory(buttons: ReminderButton[]): Promise<string> {
  const id = ['reminder', ...buttons.map(button => button.action)].join('-');
  const actions = buttons.map(({ action, label }) => ({
    id: action,
    title: label,
  }));
  // iOS replaces the whole set, and other notifications still need their categories.
  await categoryMutex.runExclusive(async () => {
    const categories = await notifee.getNotificationCategories();
    const otherCategories = categories
      .filter(category => category.id !== id)
      .map(category => ({
        id: category.id,
        // Notifee returns `input: false`, which its validator converts to a text field.
        actions:
          category.actions?.map(action => ({
            id: action.id,
            title: action.title,
          })) ?? [],
      }));
    await notifee.setNotificationCategories([
      ...otherCategories,
      { id, actions },
    ]);
  });
  return id;
}

async function prepareIosContent({
  title,
  body,
  buttons,
}: ReminderTrigger): Promise<Notification> {
  return {
    title,
    body,
    ios: {
      categoryId: await registerCategory(buttons),
      sound: 'default',
      // An infusion often ends while a Focus mode is on.
      interruptionLevel: 'timeSensitive',
    },
  };
}

async function prepareAndroidContent({
  title,
  body,
  buttons,
  channelName,
}: ReminderTrigger): Promise<Notification> {
  // For an existing channel, this changes only the name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    // Notifee parses both as HTML on Android.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: SMALL_ICON_COLOR,
      pressAction: { id: 'default' },
      actions: buttons.map(({ action, label }) => ({
        title: label,
        pressAction: { id: action },
      })),
      // Android 7 has no channels.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
  };
}

/** Builds the notification for `trigger` and registers the channel or category that it uses. */
export async function prepareNotification(
  trigger: ReminderTrigger,
): Promise<Notification> {
  const content =
    Platform.OS === 'android'
      ? await prepareAndroidContent(trigger)
      : await prepareIosContent(trigger);
  return {
    ...content,
    id: trigger.id,
    data: buildNotificationData(trigger.target),
  };
}
