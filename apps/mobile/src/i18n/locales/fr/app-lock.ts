import type { Translation } from '../../translation';

export const appLock: Translation['appLock'] = {
  title: 'Sécurité',
  switchLabel: 'Verrouillage de l’app',
  footnote:
    'L’app ne s’ouvre qu’avec votre visage, votre empreinte ou le code du téléphone, et reste masquée dans le sélecteur d’apps.',
  passcodeMissing:
    'Le verrouillage nécessite un code sur votre téléphone. Définissez-en un dans ses réglages.',
  lockedTitle: 'Votre journal est verrouillé',
  lockedMessage: 'Utilisez votre visage, votre empreinte ou le code du téléphone.',
  unlock: 'Déverrouiller',
  prompt: 'Confirmez votre identité',
};
