import type { Translation } from '../../translation';

export const ads: Translation['ads'] = {
  label: 'Publicidade',
  sectionTitle: 'Anúncios',
  footnote: 'Os anúncios não são personalizados. Os anunciantes nunca veem o que você registra.',
  remove: 'Remover anúncios',
  privacyOptions: 'Privacidade dos anúncios',
  privacyOptionsFailed: 'Não foi possível abrir o formulário. Confira sua conexão e tente de novo.',
};
