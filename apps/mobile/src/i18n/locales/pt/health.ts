import type { Translation } from '../../translation';

export const health: Translation['health'] = {
  title: 'Saúde',
  switchLabel: 'Saúde da Apple',
  footnote:
    'Veja como seus passos e seu sono se relacionam com seu humor. O app apenas lê esses dados.',
  problem: {
    noData:
      'Não encontramos dados de passos nem de sono dos últimos 30 dias. O acesso está desativado ou nada foi registrado. Para conferir o acesso, toque na sua foto no app Saúde e depois em “Apps”.',
    notRequested:
      'O app Saúde ainda não está conectado neste celular. Ative a opção para permitir o acesso.',
  },
  readFailed: 'Não foi possível ler os dados do app Saúde. Tente de novo em instantes.',
  syncFailed: 'Não foi possível atualizar os passos e o sono. O app tentará de novo mais tarde.',
  removeData: 'Remover dados de passos e sono',
  removeTitle: 'Remover os dados salvos de passos e sono?',
  removeMessage: 'Eles deixarão de aparecer nas suas descobertas. Nada muda no app Saúde.',
  remove: 'Remover',
  keep: 'Manter',
};
