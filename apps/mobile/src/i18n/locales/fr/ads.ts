import type { Translation } from '../../translation';

export const ads: Translation['ads'] = {
  label: 'Publicité',
  sectionTitle: 'Publicités',
  footnote:
    'Les publicités ne sont pas personnalisées. Les annonceurs ne voient jamais ce que vous notez.',
  remove: 'Supprimer les publicités',
  privacyOptions: 'Confidentialité des publicités',
  privacyOptionsFailed:
    'Impossible d’ouvrir le formulaire. Vérifiez votre connexion, puis réessayez.',
};
