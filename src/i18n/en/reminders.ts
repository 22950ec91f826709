export const reminders = {
  title: 'Reminders',
  snooze: 'Snooze {{duration}}',
  notifications: {
    occurrence: { title: '{{name}}', body: '{{when}}' },
    prescription: { title: 'Start {{name}}', body: '{{when}}' },
    infusion: {
      title: '{{name}} is due to finish',
      body: '{{when}}. Open the app to record the volume given.',
    },
    collection: {
      title: 'Your collection has ended',
      body: '{{when}}. Open the app to see the totals.',
    },
    neutral: {
      title: 'You have a reminder',
      body: '{{when}}. Open the app to see it.',
    },
    test: { title: 'Test reminder', body: 'Reminders work on this phone.' },
    overflow: {
      title: 'Open Steadyline to keep your reminders coming',
      body: 'Something is due. Opening the app sets your next reminders.',
    },
  },
  offset: {
    none: 'No reminder',
    noneShort: 'None',
    atTime: 'At the time',
    before: '{{duration}} before',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    custom: 'Other',
    minutes: 'Minutes before',
  },
  banners: {
    offTitle: 'Reminders are off',
    offMessage: 'Your agenda still works, but this phone won’t alert you.',
    allow: 'Turn on reminders',
    inexactTitle: 'Reminders may be late',
    inexactMessage:
      'Allow “Alarms & reminders” for Steadyline so that they arrive on time.',
    failedTitle: 'Some reminders could not be set',
    failedMessage:
      'Nothing is lost, but this phone may not alert you when something is due.',
  },
  settings: {
    on: 'On',
    off: 'Off',
    late: 'May be late',
    failed: 'Needs attention',
    permissions: 'Permissions',
    notifications: 'Notifications',
    exactAlarms: 'On-time alarms',
    statuses: {
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Not asked yet',
    },
    next: 'Next reminder',
    nonePlanned: 'No reminder planned',
    nonePlannedHint: 'Add one to an event or a prescription.',
    sendTest: 'Send a test reminder',
    testSent: 'A test reminder will arrive in {{seconds}} seconds',
    notice:
      'Reminders arrive while Steadyline is closed. After a change of time zone, they can come at the wrong time until you open the app.',
    batteryNotice:
      'If a reminder does not arrive, check that battery saving is not restricting Steadyline.',
  },
} as const;
