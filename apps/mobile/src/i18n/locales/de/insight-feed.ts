import type { Translation } from '../../translation';

export const insightFeed: Translation['insightFeed'] = {
  title: {
    first: 'Deine erste Erkenntnis',
    weekly: 'Erkenntnis der Woche',
    coaching: 'Tägliches Coaching',
  },
  period: '{{start}} – {{end}}',
  locked: {
    weekly: 'Jeden Montag: was in deiner Woche anders war und welche Muster sich bestätigen.',
    coaching: 'Jeden Tag ein kleiner Vorschlag, passend zu den letzten sieben Tagen.',
  },
  notEnoughData:
    'Für letzte Woche gibt es zu wenige Daten. Trage deine Stimmung diese Woche an mindestens {{dayCount}} Tagen ein, dann kommt am Montag deine Erkenntnis. Nachgetragene Tage zählen mit.',
  nextWeekly: 'Die Erkenntnis zur letzten Woche steht ganz oben. Die nächste kommt am Montag.',
  preparing: 'Die letzten Tage werden ausgewertet …',
  failed: 'Der KI-Text ist gerade nicht verfügbar.',
  retry: 'Wiederholen',
  offline: 'Du bist offline. Sobald du wieder verbunden bist, versuchen wir es erneut.',
  history: {
    title: 'Alle Erkenntnisse',
  },
  ai: {
    title: 'KI-Texte',
    description:
      'Um Erkenntnisse und Fragen zu formulieren, erhält unser Server Statistiken, Stimmungswerte, vorgegebene Stichwörter und eine zufällige ID, aber nie etwas, das du selbst schreibst.',
    sectionTitle: 'Datenschutz',
  },
  support: {
    title: 'Das waren schwere Tage',
    message:
      'Du musst das nicht allein tragen. Reden kann helfen: mit einem vertrauten Menschen oder einer kostenlosen, vertraulichen Beratungsstelle.',
    open: 'Beratung finden',
    dismiss: 'Ausblenden',
    openFailed: 'Die Seite ließ sich nicht öffnen. Du findest sie unter findahelpline.com.',
  },
};
