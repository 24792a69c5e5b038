import type { Translation } from '../../translation';

export const mood: Translation['mood'] = {
  score: {
    '1': 'Muy mal',
    '2': 'Mal',
    '3': 'Normal',
    '4': 'Bien',
    '5': 'Genial',
  },
  notLogged: 'Sin registro',
  tag: {
    calm: 'Calma',
    happy: 'Alegría',
    tired: 'Cansancio',
    anxious: 'Ansiedad',
    grateful: 'Gratitud',
    energetic: 'Energía',
    stressed: 'Estrés',
    sad: 'Tristeza',
    angry: 'Enfado',
    lonely: 'Soledad',
    work: 'Trabajo',
    friends: 'Amigos',
    family: 'Familia',
    outdoors: 'Aire libre',
    partner: 'Pareja',
    study: 'Estudios',
    exercise: 'Ejercicio',
    hobby: 'Aficiones',
    travel: 'Viaje',
    rest: 'Descanso',
  },
};
