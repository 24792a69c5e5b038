import type { Translation } from '../../translation';

export const mood: Translation['mood'] = {
  score: {
    '1': 'Très mal',
    '2': 'Pas bien',
    '3': 'Ça va',
    '4': 'Bien',
    '5': 'Très bien',
  },
  notLogged: 'Non noté',
  tag: {
    calm: 'Calme',
    happy: 'Joie',
    tired: 'Fatigue',
    anxious: 'Anxiété',
    grateful: 'Gratitude',
    energetic: 'Énergie',
    stressed: 'Stress',
    sad: 'Tristesse',
    angry: 'Colère',
    lonely: 'Solitude',
    work: 'Travail',
    friends: 'Amis',
    family: 'Famille',
    outdoors: 'Plein air',
    partner: 'Couple',
    study: 'Études',
    exercise: 'Sport',
    hobby: 'Loisirs',
    travel: 'Voyage',
    rest: 'Repos',
  },
};
