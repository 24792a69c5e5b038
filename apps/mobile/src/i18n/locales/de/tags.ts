import type { Translation } from '../../translation';

export const tags: Translation['tags'] = {
  title: 'Stichwörter',
  newTag: 'Neues Stichwort',
  editTag: 'Stichwort bearbeiten',
  manageTags: 'Stichwörter verwalten',
  name: 'Name',
  kindLabel: 'Art',
  kind: {
    feeling: 'Gefühl',
    context: 'Alltag',
  },
  kindHint: {
    feeling: 'Wie du dich gefühlt hast. Gefühle werden nicht mit deiner Stimmung verglichen.',
    context: 'Was du getan hast, wo oder mit wem. Das wird mit deiner Stimmung verglichen.',
  },
  hidden: 'Ausgeblendet',
  hide: 'Stichwort ausblenden',
  hideHint: 'An bisherigen Tagen bleibt es erhalten',
  error: {
    labelRequired: 'Gib dem Stichwort einen Namen.',
    labelTooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    labelDuplicate: 'Ein Stichwort mit diesem Namen gibt es schon.',
  },
};
