import type { Translation } from '../../translation';

export const journal: Translation['journal'] = {
  title: 'Diário',
  allEntries: 'Todas as anotações do diário',
  bodyLabel: 'Anotação do diário',
  placeholder: 'Escreva algumas linhas…',
  saved: 'Salvo',
  savesAutomatically: 'Salvamento automático',
  deleteEntry: 'Excluir anotação',
  deleteTitle: 'Excluir esta anotação?',
  deleteMessage: 'Não é possível desfazer.',
  search: 'Buscar no seu diário',
  emptyTitle: 'Nenhuma anotação ainda',
  emptyMessage: 'Uma frase sobre hoje já basta para começar.',
  goToToday: 'Ir para “Hoje”',
  noMatchTitle: 'Nada encontrado',
  noMatchMessage: 'Tente outra palavra ou só uma parte dela.',
};
