import type { Translation } from '../../translation';

export const mood: Translation['mood'] = {
  score: {
    '1': 'Muito mal',
    '2': 'Mal',
    '3': 'Normal',
    '4': 'Bem',
    '5': 'Muito bem',
  },
  notLogged: 'Sem registro',
  tag: {
    calm: 'Calma',
    happy: 'Alegria',
    tired: 'Cansaço',
    anxious: 'Ansiedade',
    grateful: 'Gratidão',
    energetic: 'Energia',
    stressed: 'Estresse',
    sad: 'Tristeza',
    angry: 'Raiva',
    lonely: 'Solidão',
    work: 'Trabalho',
    friends: 'Amigos',
    family: 'Família',
    outdoors: 'Ar livre',
    partner: 'Relacionamento',
    study: 'Estudos',
    exercise: 'Exercício',
    hobby: 'Hobby',
    travel: 'Viagem',
    rest: 'Descanso',
  },
};
