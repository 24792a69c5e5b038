export const reminders = {
  title: 'Reminders',
  add: 'Add a daily reminder',
  edit: 'Reminder at {{time}}',
  remove: 'Remove the reminder at {{time}}',
  time: 'Reminder time',
  footnote: 'You won’t be reminded once the day’s mood and habits are done.',
  permissionMissing: 'Notifications are off for this app, so reminders can’t reach you.',
  allow: 'Turn on notifications',
  permissionFailed: 'Turn on notifications for this app in your phone’s settings.',
  scheduleFailed: 'Your reminders couldn’t be updated. The app will try again later.',
  notificationTitle: 'How are you today?',
  notificationBody: 'Take a moment for your day.',
};
