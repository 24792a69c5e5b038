import type { Translation } from '../../translation';

export const health: Translation['health'] = {
  title: 'Santé',
  switchLabel: 'Apple Santé',
  footnote:
    'Découvrez le lien entre vos pas, votre sommeil et votre humeur. L’app ne fait que lire ces données.',
  problem: {
    noData:
      'Aucune donnée de pas ni de sommeil sur les 30 derniers jours. Soit l’accès est désactivé, soit rien n’a été enregistré. Pour vérifier l’accès, touchez votre photo dans l’app Santé, puis « Apps ».',
    notRequested:
      'L’app Santé n’est pas encore connectée sur ce téléphone. Activez l’option pour autoriser l’accès.',
  },
  readFailed: 'Impossible de lire les données de l’app Santé. Réessayez dans un instant.',
  syncFailed: 'Impossible de mettre à jour les pas et le sommeil. L’app réessaiera plus tard.',
  removeData: 'Supprimer les données de pas et de sommeil',
  removeTitle: 'Supprimer les données de pas et de sommeil ?',
  removeMessage:
    'Elles n’apparaîtront plus dans vos observations. Rien ne change dans l’app Santé.',
  remove: 'Supprimer',
  keep: 'Conserver',
};
