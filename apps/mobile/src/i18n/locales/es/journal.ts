import type { Translation } from '../../translation';

export const journal: Translation['journal'] = {
  title: 'Diario',
  allEntries: 'Todas las entradas del diario',
  bodyLabel: 'Entrada del diario',
  placeholder: 'Escribe unas líneas…',
  saved: 'Guardado',
  savesAutomatically: 'Se guarda al escribir',
  deleteEntry: 'Eliminar entrada',
  deleteTitle: '¿Eliminar esta entrada?',
  deleteMessage: 'No se puede deshacer.',
  search: 'Buscar en tu diario',
  emptyTitle: 'Aún no hay entradas',
  emptyMessage: 'Una frase sobre hoy basta para empezar.',
  goToToday: 'Ir a «Hoy»',
  noMatchTitle: 'Sin resultados',
  noMatchMessage: 'Prueba con otra palabra o solo con una parte.',
};
