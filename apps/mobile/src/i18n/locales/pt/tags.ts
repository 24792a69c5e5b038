import type { Translation } from '../../translation';

export const tags: Translation['tags'] = {
  title: 'Etiquetas',
  newTag: 'Nova etiqueta',
  editTag: 'Editar etiqueta',
  manageTags: 'Gerenciar etiquetas',
  name: 'Nome',
  kindLabel: 'Tipo',
  kind: {
    feeling: 'Sentimento',
    context: 'Contexto',
  },
  kindHint: {
    feeling: 'Como você se sentiu. Sentimentos não são comparados com o seu humor.',
    context:
      'O que você fez, onde ou com quem. Em “Descobertas”, isso é comparado com o seu humor.',
  },
  hidden: 'Oculta',
  hide: 'Ocultar esta etiqueta',
  hideHint: 'Ela continua nos dias em que já foi usada',
  error: {
    labelRequired: 'Dê um nome à etiqueta.',
    labelTooLong: 'Use no máximo {{maxLength}} caracteres.',
    labelDuplicate: 'Você já tem uma etiqueta com esse nome.',
  },
};
