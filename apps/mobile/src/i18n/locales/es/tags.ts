import type { Translation } from '../../translation';

export const tags: Translation['tags'] = {
  title: 'Etiquetas',
  newTag: 'Nueva etiqueta',
  editTag: 'Editar etiqueta',
  manageTags: 'Gestionar etiquetas',
  name: 'Nombre',
  kindLabel: 'Tipo',
  kind: {
    feeling: 'Emoción',
    context: 'Contexto',
  },
  kindHint: {
    feeling: 'Cómo te sentiste. Las emociones no se comparan con tu ánimo.',
    context: 'Qué hiciste, dónde o con quién. En «Hallazgos» se compara con tu ánimo.',
  },
  hidden: 'Oculta',
  hide: 'Ocultar esta etiqueta',
  hideHint: 'Se conserva en los días que ya la tienen',
  error: {
    labelRequired: 'Ponle un nombre a la etiqueta.',
    labelTooLong: 'Usa {{maxLength}} caracteres como máximo.',
    labelDuplicate: 'Ya tienes una etiqueta con este nombre.',
  },
};
