import type { Translation } from '../../translation';

export const music: Translation['music'] = {
  title: 'Musique',
  todayMood: 'Humeur du jour : {{mood}}',
  name: {
    '1': 'Réconfort',
    '2': 'Douce éclaircie',
    '3': 'Concentration',
    '4': 'Bonnes ondes',
    '5': 'Jour de fête',
  },
  description: {
    '1': 'Des chansons douces pour vous tenir compagnie.',
    '2': 'Des airs légers, avec un peu de lumière.',
    '3': 'Des sons posés pour une journée tranquille.',
    '4': 'Des mélodies chaleureuses pour une belle journée.',
    '5': 'Montez le son, la journée le mérite.',
  },
  open: 'Ouvrir dans Spotify',
  privacyNote: 'Une recherche de playlists s’ouvre. Spotify ne reçoit que les mots recherchés.',
  openFailed: 'Impossible d’ouvrir Spotify. Vérifiez que l’app ou un navigateur est installé.',
  emptyTitle: 'Comment allez-vous aujourd’hui ?',
  emptyMessage: 'Notez votre humeur pour découvrir la musique qui lui correspond.',
  checkIn: 'Noter mon humeur',
};
