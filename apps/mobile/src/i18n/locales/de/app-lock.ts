import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {
  title: 'Sicherheit',
  switchLabel: 'App-Sperre',
  footnote:
    'Die App öffnet sich nur per Gesichtserkennung, Fingerabdruck oder Gerätecode. In der App-Übersicht bleibt ihr Inhalt verborgen.',
  passcodeMissing:
    'Die App-Sperre funktioniert nur mit einem Gerätecode. Lege ihn in den Einstellungen deines Handys fest.',
  lockedTitle: 'Dein Tagebuch ist gesperrt',
  lockedMessage: 'Öffne es per Gesichtserkennung, Fingerabdruck oder Gerätecode.',
  unlock: 'Entsperren',
  prompt: 'Bestätige, dass du es bist',
};
