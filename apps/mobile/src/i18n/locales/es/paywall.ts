import type { Translation } from '../../translation';

export const paywall: Translation['paywall'] = {
  title: 'Descubre más con Pro',
  benefits: {
    weekly: {
      title: 'Hallazgos semanales',
      description: 'Qué se relacionó con tu ánimo la semana pasada',
    },
    coaching: {
      title: 'Consejos diarios',
      description: 'Una pequeña idea a partir de tus últimos 7 días',
    },
    habits: {
      title: 'Hábitos ilimitados',
      description: 'El plan gratuito incluye {{habitLimit}}',
    },
    report: {
      title: 'Informe mensual en PDF',
      description: 'Para guardar, imprimir o compartir',
    },
    ads: {
      title: 'Sin anuncios',
      description: 'Solo tú y tu día',
    },
  },
  planLabel: 'Plan',
  plans: {
    yearly: {
      name: 'Anual',
      price: '{{price}} al año',
    },
    monthly: {
      name: 'Mensual',
      price: '{{price}} al mes',
    },
  },
  saving: 'Ahorra un {{percent}}',
  priceAfterTrial: '{{dayCount}} días gratis; después, {{price}}.',
  priceWithoutTrial: '{{price}}, a partir de hoy.',
  startTrial: 'Empezar prueba gratis',
  subscribe: 'Suscribirme',
  renewalTerms:
    'El pago se carga a tu cuenta de la tienda al suscribirte o al terminar la prueba gratis. La suscripción se renueva automáticamente, salvo que la canceles al menos 24 horas antes de que termine la prueba o el periodo actual. Puedes cancelarla cuando quieras desde tu cuenta de la tienda.',
  terms: 'Condiciones de uso',
  privacy: 'Política de privacidad',
  linkFailed: 'No se pudo abrir la página.',
  unreachableTitle: 'No se puede conectar con la tienda',
  unreachableMessage: 'Comprueba que tengas conexión y que hayas iniciado sesión en la tienda.',
  purchase: {
    unlocked: 'Ya tienes Pro. Todo está desbloqueado.',
    pending:
      'Tu compra está pendiente de pago o aprobación. Pro se activará en cuanto se complete.',
    cancelled: 'Compra cancelada. No se te cobró nada.',
    refused:
      'No se pudo completar la compra. Revisa tu conexión y tu método de pago e inténtalo de nuevo.',
    unconfirmed:
      'La compra se completó, pero aún no se pudo activar Pro. Toca «Restaurar compras» en un momento.',
  },
  restore: {
    label: 'Restaurar compras',
    restored: 'Se restauró tu suscripción.',
    notFound: 'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
    failed: 'No se pudieron restaurar las compras. Revisa tu conexión e inténtalo de nuevo.',
  },
  sectionTitle: 'Suscripción',
  status: {
    free: {
      title: 'Plan gratuito',
      description: 'Ánimo, diario y hasta {{habitLimit}} hábitos',
    },
    trial: {
      title: 'Prueba de Pro',
      description: 'Gratis hasta el {{date}}',
    },
    pro: {
      title: 'Pro está activo',
      description: 'Gracias por tu apoyo',
    },
    unconfirmed: {
      title: 'Pro está en pausa',
      description: 'Conéctate para que la tienda confirme tu renovación',
    },
  },
  upgrade: 'Pasar a Pro',
  manage: 'Gestionar suscripción',
};
