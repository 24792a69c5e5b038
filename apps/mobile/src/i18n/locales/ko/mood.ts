import type { TranslationWithoutSingular } from '../../translation';

export const mood: TranslationWithoutSingular['mood'] = {
  score: {
    '1': '많이 힘듦',
    '2': '힘듦',
    '3': '보통',
    '4': '좋음',
    '5': '아주 좋음',
  },
  notLogged: '기록 없음',
  tag: {
    calm: '평온',
    happy: '행복',
    tired: '피곤',
    anxious: '불안',
    grateful: '감사',
    energetic: '활기',
    stressed: '스트레스',
    sad: '슬픔',
    angry: '화남',
    lonely: '외로움',
    work: '일',
    friends: '친구',
    family: '가족',
    outdoors: '야외 활동',
    partner: '연인',
    study: '공부',
    exercise: '운동',
    hobby: '취미',
    travel: '여행',
    rest: '휴식',
  },
};
