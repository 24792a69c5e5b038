import type { Translation } from '../../translation';

export const onboarding: Translation['onboarding'] = {
  title: 'Descubre qué acompaña a tus mejores días',
  subtitle:
    'Dos toques al día y un primer hallazgo en una semana. Sin cuenta: tu diario se queda en tu teléfono.',
  start: 'Empezar',
};
