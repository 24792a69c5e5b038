export const appLock = {
  title: 'Security',
  switchLabel: 'App lock',
  footnote:
    'Opens the app only with your face, fingerprint or phone passcode, and hides it in the app switcher.',
  passcodeMissing:
    'App lock only works if your phone has a passcode. Set one in your phone’s settings.',
  lockedTitle: 'Your diary is locked',
  lockedMessage: 'Use your face, fingerprint or phone passcode.',
  unlock: 'Unlock',
  prompt: 'Confirm that it’s you',
};
