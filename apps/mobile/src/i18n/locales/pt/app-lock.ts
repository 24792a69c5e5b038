import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {
  title: 'Segurança',
  switchLabel: 'Bloqueio do app',
  footnote:
    'O app só abre com seu rosto, sua digital ou a senha do celular, e fica oculto no seletor de apps.',
  passcodeMissing:
    'O bloqueio só funciona se o celular tiver senha. Crie uma nos ajustes do celular.',
  lockedTitle: 'Seu diário está bloqueado',
  lockedMessage: 'Use seu rosto, sua digital ou a senha do celular.',
  unlock: 'Desbloquear',
  prompt: 'Confirme que é você',
};
