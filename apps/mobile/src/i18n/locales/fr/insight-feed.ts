import type { Translation } from '../../translation';

export const insightFeed: Translation['insightFeed'] = {
  title: {
    first: 'Votre première observation',
    weekly: 'Observation de la semaine',
    coaching: 'Conseil du jour',
  },
  period: '{{start}} – {{end}}',
  locked: {
    weekly: 'Chaque lundi : ce qui a changé dans votre semaine, et les liens qui se confirment.',
    coaching: 'Une petite suggestion par jour, d’après les sept derniers jours.',
  },
  notEnoughData:
    'Pas assez de données pour la semaine dernière. Notez votre humeur au moins {{dayCount}} jours cette semaine, et votre observation arrivera lundi. Les jours ajoutés après coup comptent aussi.',
  nextWeekly:
    'L’observation de la semaine dernière est en haut de cette page. La prochaine arrive lundi.',
  preparing: 'Analyse des derniers jours…',
  failed: 'La rédaction par IA est indisponible pour l’instant.',
  retry: 'Réessayer',
  offline: 'Vous êtes hors ligne. Nous réessaierons dès le retour de la connexion.',
  history: {
    title: 'Toutes les observations',
  },
  ai: {
    title: 'Rédaction par IA',
    description:
      'Pour rédiger observations et questions, notre serveur reçoit des statistiques, des scores d’humeur, les étiquettes prédéfinies et un identifiant aléatoire, mais jamais ce que vous écrivez.',
    sectionTitle: 'Confidentialité',
  },
  support: {
    title: 'Ces derniers jours ont été difficiles',
    message:
      'Vous pouvez vous appuyer sur quelqu’un. Parler peut aider : à une personne de confiance, ou à une ligne d’écoute gratuite et confidentielle.',
    open: 'Trouver une ligne d’écoute',
    dismiss: 'Masquer',
    openFailed: 'Impossible d’ouvrir la page. Vous la trouverez sur findahelpline.com.',
  },
};
