import type { TranslationWithoutSingular } from '../../translation';

export const mood: TranslationWithoutSingular['mood'] = {
  score: {
    '1': 'とてもつらい',
    '2': 'いまひとつ',
    '3': 'ふつう',
    '4': 'よい',
    '5': '最高',
  },
  notLogged: '記録なし',
  tag: {
    calm: '穏やか',
    happy: 'うれしい',
    tired: '疲れ',
    anxious: '不安',
    grateful: '感謝',
    energetic: '元気',
    stressed: 'ストレス',
    sad: '悲しい',
    angry: 'イライラ',
    lonely: 'さみしい',
    work: '仕事',
    friends: '友だち',
    family: '家族',
    outdoors: '外出',
    partner: 'パートナー',
    study: '勉強',
    exercise: '運動',
    hobby: '趣味',
    travel: '旅行',
    rest: '休息',
  },
};
