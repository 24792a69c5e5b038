import type { Translation } from '../../translation';

export const onboarding: Translation['onboarding'] = {
  title: 'Descubra o que acompanha seus melhores dias',
  subtitle:
    'Dois toques por dia e a primeira descoberta em uma semana. Sem conta: seu diário fica no seu celular.',
  start: 'Começar',
};
