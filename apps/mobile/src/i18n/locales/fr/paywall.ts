import type { Translation } from '../../translation';

export const paywall: Translation['paywall'] = {
  title: 'Allez plus loin avec Pro',
  benefits: {
    weekly: {
      title: 'Observations hebdomadaires',
      description: 'Ce qui était lié à votre humeur la semaine passée',
    },
    coaching: {
      title: 'Conseil du jour',
      description: 'Une petite idée inspirée de votre semaine',
    },
    habits: {
      title: 'Habitudes illimitées',
      description: 'La version gratuite en comprend {{habitLimit}}',
    },
    report: {
      title: 'Rapport mensuel en PDF',
      description: 'À conserver, imprimer ou partager',
    },
    ads: {
      title: 'Aucune publicité',
      description: 'Rien que vous et votre journée',
    },
  },
  planLabel: 'Abonnement',
  plans: {
    yearly: {
      name: 'Annuel',
      price: '{{price}} par an',
    },
    monthly: {
      name: 'Mensuel',
      price: '{{price}} par mois',
    },
  },
  saving: '{{percent}} d’économie',
  priceAfterTrial: '{{dayCount}} jours gratuits, puis {{price}}.',
  priceWithoutTrial: '{{price}}, à partir d’aujourd’hui.',
  startTrial: 'Commencer l’essai gratuit',
  subscribe: 'S’abonner',
  renewalTerms:
    'Votre compte sur la boutique d’apps est débité à la souscription ou à la fin de l’essai gratuit. L’abonnement se renouvelle automatiquement, sauf résiliation au moins 24 heures avant la fin de l’essai ou de la période en cours. Vous pouvez résilier à tout moment depuis ce compte.',
  terms: 'Conditions d’utilisation',
  privacy: 'Confidentialité',
  linkFailed: 'Impossible d’ouvrir cette page.',
  unreachableTitle: 'La boutique est inaccessible',
  unreachableMessage: 'Vérifiez votre accès à Internet et votre connexion à la boutique.',
  purchase: {
    unlocked: 'Bienvenue dans Pro. Tout est débloqué.',
    pending:
      'Votre achat est en attente de paiement ou d’approbation. Pro sera activé dès sa validation.',
    cancelled: 'Achat annulé. Aucun montant n’a été débité.',
    refused:
      'L’achat n’a pas abouti. Vérifiez votre connexion et votre moyen de paiement, puis réessayez.',
    unconfirmed:
      'Votre achat a abouti, mais Pro n’a pas encore pu être activé. Touchez « Restaurer les achats » dans un instant.',
  },
  restore: {
    label: 'Restaurer les achats',
    restored: 'Votre abonnement a été restauré.',
    notFound: 'Ce compte n’a aucun abonnement actif.',
    failed: 'Impossible de restaurer les achats. Vérifiez votre connexion, puis réessayez.',
  },
  sectionTitle: 'Abonnement',
  status: {
    free: {
      title: 'Version gratuite',
      description: 'Humeur, journal et jusqu’à {{habitLimit}} habitudes',
    },
    trial: {
      title: 'Essai de Pro',
      description: 'Gratuit jusqu’au {{date}}',
    },
    pro: {
      title: 'Pro est actif',
      description: 'Merci de votre soutien',
    },
    unconfirmed: {
      title: 'Pro est en pause',
      description: 'Connectez-vous à Internet pour confirmer le renouvellement',
    },
  },
  upgrade: 'Passer à Pro',
  manage: 'Gérer l’abonnement',
};
