import type { Translation } from '../../translation';

export const music: Translation['music'] = {
  title: 'Música',
  todayMood: 'Ánimo de hoy: {{mood}}',
  name: {
    '1': 'Reconfortante',
    '2': 'Un suave impulso',
    '3': 'Concentración',
    '4': 'Buena energía',
    '5': 'Celebración',
  },
  description: {
    '1': 'Canciones suaves para acompañarte.',
    '2': 'Canciones tranquilas con un poco de luz.',
    '3': 'Sonidos serenos para un día sereno.',
    '4': 'Melodías cálidas para un buen día.',
    '5': 'Sube el volumen. El día lo merece.',
  },
  open: 'Abrir en Spotify',
  privacyNote: 'Se abre una búsqueda de playlists. Spotify solo recibe las palabras de búsqueda.',
  openFailed: 'No se pudo abrir Spotify. Comprueba que tengas la app o un navegador.',
  emptyTitle: '¿Cómo estás hoy?',
  emptyMessage: 'Registra tu ánimo y te sugeriremos música acorde.',
  checkIn: 'Registrar ánimo',
};
