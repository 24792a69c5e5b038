import type { Translation } from '../../translation';

export const ads: Translation['ads'] = {
  label: 'Publicidad',
  sectionTitle: 'Anuncios',
  footnote: 'Los anuncios no son personalizados. Los anunciantes nunca ven lo que registras.',
  remove: 'Quitar anuncios',
  privacyOptions: 'Privacidad de los anuncios',
  privacyOptionsFailed: 'No se pudo abrir el formulario. Revisa tu conexión e inténtalo de nuevo.',
};
