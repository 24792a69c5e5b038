import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {
  title: 'Seguridad',
  switchLabel: 'Bloqueo de la app',
  footnote:
    'La app solo se abre con tu cara, tu huella o el código del teléfono, y se oculta en el selector de apps.',
  passcodeMissing:
    'El bloqueo solo funciona si tu teléfono tiene un código. Crea uno en los ajustes del teléfono.',
  lockedTitle: 'Tu diario está bloqueado',
  lockedMessage: 'Usa tu cara, tu huella o el código del teléfono.',
  unlock: 'Desbloquear',
  prompt: 'Confirma que eres tú',
};
