import type { Translation } from '../../translation';

export const tags: Translation['tags'] = {
  title: 'Étiquettes',
  newTag: 'Nouvelle étiquette',
  editTag: 'Modifier l’étiquette',
  manageTags: 'Gérer les étiquettes',
  name: 'Nom',
  kindLabel: 'Type',
  kind: {
    feeling: 'Émotion',
    context: 'Contexte',
  },
  kindHint: {
    feeling: 'Ce que vous avez ressenti. Les émotions ne sont pas comparées à votre humeur.',
    context: 'Ce que vous avez fait, où ou avec qui. Les observations le comparent à votre humeur.',
  },
  hidden: 'Masquée',
  hide: 'Masquer cette étiquette',
  hideHint: 'Elle est conservée sur les jours déjà notés',
  error: {
    labelRequired: 'Donnez un nom à l’étiquette.',
    labelTooLong: 'Utilisez {{maxLength}} caractères au maximum.',
    labelDuplicate: 'Une étiquette porte déjà ce nom.',
  },
};
