import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {
  title: 'Sicherheit',
  switchLabel: 'App-Sperre',
  footnote:
    'Öffnet die App nur mit Gesicht, Fingerabdruck oder Gerätecode und verbirgt sie in der App-Übersicht.',
  passcodeMissing:
    'Die App-Sperre funktioniert nur mit einem Gerätecode. Lege ihn in den Einstellungen deines Handys fest.',
  lockedTitle: 'Dein Tagebuch ist gesperrt',
  lockedMessage: 'Öffne es mit Gesicht, Fingerabdruck oder Gerätecode.',
  unlock: 'Entsperren',
  prompt: 'Bestätige, dass du es bist',
};
