import type { Translation } from '../../translation';

export const ads: Translation['ads'] = {
  label: 'Anzeige',
  sectionTitle: 'Werbung',
  footnote: 'Die Werbung ist nicht personalisiert. Werbetreibende sehen nie, was du einträgst.',
  remove: 'Werbung entfernen',
  privacyOptions: 'Datenschutz bei Werbung',
  privacyOptionsFailed:
    'Das Formular ließ sich nicht öffnen. Prüfe deine Verbindung und versuche es noch einmal.',
};
