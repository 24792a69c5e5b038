import type { TranslationWithoutSingular } from '../../translation';

export const yearInReview: TranslationWithoutSingular['yearInReview'] = {
  title: '1年の振り返り',
  year: '年',
  emptyTitle: '1年は、ひとつの記録から',
  emptyMessage: '記録した日ごとに、ここに色が増えていきます。',
  heatmapTitle: '日ごとの気分',
  monthlyTitle: '月ごとの平均',
  quarter: {
    '1': '1〜3月',
    '2': '4〜6月',
    '3': '7〜9月',
    '4': '10〜12月',
  },
  growth: {
    higher: '{{last}}の気分の平均は、{{first}}より{{change}}ポイント高めでした。',
    lower: '{{last}}の気分の平均は、{{first}}より{{change}}ポイント低めでした。',
    none: '{{last}}の気分の平均は、{{first}}とほぼ同じでした。',
    unavailable: '1年の変化を見るには、{{minimum}}日以上記録した四半期が2つ必要です。',
  },
  topHabit: {
    title: 'いちばんの習慣',
    summary: 'よい気分との関連がいちばんはっきりしていた習慣です。',
    none: 'この年の記録では、よい気分と関連する習慣は見つかっていません。',
  },
  highlights: 'ハイライト',
  bestMonth: '気分がいちばんよかった月',
  bestMonthValue: '{{month}} · 平均{{average}}',
  checkInStreak: '気分の最長連続記録',
  habitStreak: '習慣の最長連続記録',
  topTags: 'よく使ったタグ',
  days_other: '{{count}}日',
};
