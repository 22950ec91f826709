export const about = {
  version: 'Version {{version}}',
  disclaimerTitle: 'A diary, not medical advice',
  disclaimerMessage:
    'Steadyline records what you enter. It never suggests a dose or a diagnosis. Follow your care team’s instructions, and in an emergency call them or the emergency services.',
  privacyTitle: 'What stays on this phone',
  privacy: {
    diary: {
      title: 'Your whole diary',
      message:
        'There is no account, no server and no tracking. Everything works offline.',
    },
    photos: {
      title: 'Your photos',
      message:
        'They are kept without their location and are never added to your gallery.',
    },
    exports: {
      title: 'You decide what leaves',
      message:
        'A report, an export or a backup goes only where you save or share it. Anyone who has that file can read it.',
    },
  },
  licensesTitle: 'Open-source licences',
  licenseText: 'Licence text',
  componentCount: '{{componentCount}} components',
} as const;
