import type { Translation } from '../../translation';

export const insightFeed: Translation['insightFeed'] = {
  title: {
    first: 'Tu primer hallazgo',
    weekly: 'Hallazgo semanal',
    coaching: 'Consejo diario',
  },
  period: '{{start}} – {{end}}',
  locked: {
    weekly: 'Cada lunes: qué cambió en tu semana y qué patrones se confirman.',
    coaching: 'Una pequeña sugerencia al día, según tus últimos siete días.',
  },
  notEnoughData:
    'No hay datos suficientes de la semana pasada. Registra tu ánimo al menos {{dayCount}} días esta semana y tu hallazgo llegará el lunes. También cuentan los días que añadas después.',
  nextWeekly:
    'El hallazgo de la semana pasada está al principio de esta página. El próximo llega el lunes.',
  preparing: 'Revisando los últimos días…',
  failed: 'La redacción con IA no está disponible ahora.',
  retry: 'Reintentar',
  offline: 'No tienes conexión. Lo intentaremos de nuevo cuando la recuperes.',
  history: {
    title: 'Todos los hallazgos',
  },
  ai: {
    title: 'Redacción con IA',
    description:
      'Para redactar hallazgos y preguntas, nuestro servidor recibe estadísticas, puntuaciones de ánimo, etiquetas predefinidas y un ID aleatorio, pero nunca lo que escribes.',
    sectionTitle: 'Privacidad',
  },
  support: {
    title: 'Han sido días difíciles',
    message:
      'No tienes que cargar con esto a solas. Hablar puede ayudar: con alguien de confianza o con una línea de ayuda gratuita y confidencial.',
    open: 'Buscar una línea de ayuda',
    dismiss: 'Cerrar',
    openFailed: 'No se pudo abrir la página. La encontrarás en findahelpline.com.',
  },
};
