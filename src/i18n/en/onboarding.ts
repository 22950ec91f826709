export const onboarding = {
  tagline: 'Your home nutrition diary, ready for every appointment.',
  privacy: 'No account. It all stays on this phone.',
  getStarted: 'Get started',
  restoreBackup: 'Restore a backup',
  artwork: {
    balance: 'Fluid balance · 24 h',
    in: 'In',
    out: 'Out',
    bag: 'Tonight’s bag',
    reminder: 'Reminder at {{time}}',
    report: 'Report for your team',
    reportStatus: 'Ready to share',
  },
  progress: 'Setup progress',
  stepPosition: '{{stepNumber}} of {{stepCount}}',
  steps: {
    name: {
      title: 'Who is this diary for?',
      message:
        'A first name or a nickname is enough. If you are a carer, enter the name of the person you look after.',
    },
    nutrition: {
      title: 'Which nutrition do you use at home?',
      message: 'Choose one or both. You can change this later in Settings.',
    },
    details: {
      title: 'Any details for your reports?',
      message: 'These are all optional. You can add them later.',
    },
    categories: {
      title: 'What would you like to track?',
      message: 'Each one gets a card on your Today screen.',
    },
    parameters: {
      title: 'Do you measure any of these?',
      message: 'Choose any that your team follows. You can add your own later.',
    },
  },
  presetHints: {
    weight: 'See the trend between appointments',
    temperature: 'Keep a record of any fever',
    bloodGlucose: 'If your team asked you to check it',
  },
  finish: 'Start my diary',
  ready: 'Your diary is ready',
} as const;
