import type { Translation } from '../../translation';

export const reminders: Translation['reminders'] = {
  title: 'Erinnerungen',
  add: 'Tägliche Erinnerung hinzufügen',
  edit: 'Erinnerung um {{time}}',
  remove: 'Erinnerung um {{time}} entfernen',
  time: 'Uhrzeit der Erinnerung',
  footnote:
    'Ist deine Stimmung eingetragen und alles abgehakt, wirst du an dem Tag nicht mehr erinnert.',
  permissionMissing:
    'Benachrichtigungen sind für diese App ausgeschaltet, deshalb kommen keine Erinnerungen an.',
  allow: 'Jetzt einschalten',
  permissionFailed:
    'Schalte Benachrichtigungen für diese App in den Einstellungen deines Handys ein.',
  scheduleFailed:
    'Deine Erinnerungen konnten nicht aktualisiert werden. Die App versucht es später erneut.',
  notificationTitle: 'Wie geht es dir heute?',
  notificationBody: 'Nimm dir einen Moment für deinen Tag.',
};
