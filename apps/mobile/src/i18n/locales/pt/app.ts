import type { Translation } from '../../translation';

export const app: Translation['app'] = {
  tabs: {
    Today: 'Hoje',
    Habits: 'Hábitos',
    Insights: 'Descobertas',
    Settings: 'Ajustes',
  },
  save: 'Salvar',
  cancel: 'Cancelar',
  delete: 'Excluir',
  done: 'Concluir',
  close: 'Fechar',
  back: 'Voltar',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  pro: 'Pro',
  saveFailed: 'Não foi possível salvar. Confira o espaço livre do celular e tente de novo.',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'Elas ainda não foram salvas.',
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
  openFailedTitle: 'Não foi possível abrir seus dados',
  openFailedMessage:
    'Nada foi excluído. Confira se há espaço livre e se o app está atualizado. Depois, tente de novo.',
  errorTitle: 'Algo deu errado',
  errorMessage: 'Tudo o que você salvou continua no seu celular.',
};
