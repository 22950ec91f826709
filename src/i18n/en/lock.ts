export const lock = {
  title: 'App lock',
  lockedTitle: 'Steadyline is locked',
  lockedMessage: 'Use your face, your fingerprint or your phone’s passcode.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Steadyline',
  enablePrompt: 'Turn on the app lock',
  disablePrompt: 'Turn off the app lock',
  enabled: 'App lock is on',
  disabled: 'App lock is off',
  noPasscodeHint: 'Needs a passcode on this phone',
  noPasscodeMessage:
    'This phone has no passcode. Set one in your phone’s settings, then turn on the app lock.',
} as const;
