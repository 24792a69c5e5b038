import type { Translation } from '../../translation';

export const mood: Translation['mood'] = {
  score: {
    '1': 'Sehr schlecht',
    '2': 'Nicht gut',
    '3': 'Okay',
    '4': 'Gut',
    '5': 'Super',
  },
  notLogged: 'Kein Eintrag',
  tag: {
    calm: 'Ruhig',
    happy: 'Glücklich',
    tired: 'Müde',
    anxious: 'Ängstlich',
    grateful: 'Dankbar',
    energetic: 'Voller Energie',
    stressed: 'Gestresst',
    sad: 'Traurig',
    angry: 'Wütend',
    lonely: 'Einsam',
    work: 'Arbeit',
    friends: 'Freunde',
    family: 'Familie',
    outdoors: 'Draußen',
    partner: 'Beziehung',
    study: 'Lernen',
    exercise: 'Sport',
    hobby: 'Hobby',
    travel: 'Reisen',
    rest: 'Erholung',
  },
};
