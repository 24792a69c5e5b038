import type { Translation } from '../../translation';

export const music: Translation['music'] = {
  title: 'Música',
  todayMood: 'Humor de hoje: {{mood}}',
  name: {
    '1': 'Aconchego',
    '2': 'Ânimo suave',
    '3': 'Foco',
    '4': 'Alto-astral',
    '5': 'Celebração',
  },
  description: {
    '1': 'Músicas suaves para fazer companhia a você.',
    '2': 'Músicas leves, com um pouco de luz.',
    '3': 'Sons tranquilos para um dia tranquilo.',
    '4': 'Melodias gostosas para um dia bom.',
    '5': 'Aumente o som. O dia merece.',
  },
  open: 'Abrir no Spotify',
  privacyNote: 'Abre uma busca por playlists. O Spotify recebe apenas as palavras da busca.',
  openFailed: 'Não foi possível abrir o Spotify. Confira se o app ou um navegador está instalado.',
  emptyTitle: 'Como você está hoje?',
  emptyMessage: 'Registre seu humor para receber músicas que combinam com ele.',
  checkIn: 'Registrar humor',
};
