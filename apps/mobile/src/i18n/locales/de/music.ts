import type { Translation } from '../../translation';

export const music: Translation['music'] = {
  title: 'Musik',
  todayMood: 'Stimmung heute: {{mood}}',
  name: {
    '1': 'Tröstlich',
    '2': 'Sanfter Aufwind',
    '3': 'Fokus',
    '4': 'Gute Laune',
    '5': 'Feierlaune',
  },
  description: {
    '1': 'Leise Songs, die dir Gesellschaft leisten.',
    '2': 'Leichte Songs für einen kleinen Lichtblick.',
    '3': 'Ruhige Klänge für einen ruhigen Tag.',
    '4': 'Warme Melodien für einen guten Tag.',
    '5': 'Dreh auf. Der Tag hat es verdient.',
  },
  open: 'In Spotify öffnen',
  privacyNote: 'Öffnet eine Suche nach Playlists. Spotify erhält nur die Suchbegriffe.',
  openFailed: 'Spotify ließ sich nicht öffnen. Prüfe, ob die App oder ein Browser installiert ist.',
  emptyTitle: 'Wie geht es dir heute?',
  emptyMessage: 'Nach deinem Check-in findest du hier Musik, die zu deiner Stimmung passt.',
  checkIn: 'Zum Check-in',
};
