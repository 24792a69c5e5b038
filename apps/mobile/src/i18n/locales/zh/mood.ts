import type { TranslationWithoutSingular } from '../../translation';

export const mood: TranslationWithoutSingular['mood'] = {
  score: {
    '1': '很低落',
    '2': '低落',
    '3': '一般',
    '4': '不错',
    '5': '很棒',
  },
  notLogged: '未记录',
  tag: {
    calm: '平静',
    happy: '开心',
    tired: '疲惫',
    anxious: '焦虑',
    grateful: '感恩',
    energetic: '有活力',
    stressed: '有压力',
    sad: '难过',
    angry: '生气',
    lonely: '孤独',
    work: '工作',
    friends: '朋友',
    family: '家人',
    outdoors: '户外',
    partner: '伴侣',
    study: '学习',
    exercise: '运动',
    hobby: '爱好',
    travel: '旅行',
    rest: '休息',
  },
};
