import type { TranslationWithoutSingular } from '../../translation';

export const monthlyReport: TranslationWithoutSingular['monthlyReport'] = {
  title: '月間レポート',
  emptyRowDescription:
    '{{month}}は気分の記録がありません。次のレポートは{{date}}から作成できます。',
  rowDescription: '{{month}}のPDF（日記の本文は含みません）',
  loggedDays: '{{total}}日のうち{{logged}}日、気分を記録',
  noMoods: 'この月は気分の記録がありません。',
  calendar: '日ごとの気分',
  distribution: '気分ごとの日数',
  averages: '1日の平均',
  change: '変化',
  metric: {
    mood: '気分（1〜5）',
    sleep: '睡眠（時間）',
    steps: '歩数',
  },
  loggedDayCount: '気分を記録した日数',
  weekdays: '曜日ごとの平均',
  tags: 'よく使ったタグ',
  habits: '習慣の達成状況（予定日のみ）',
  doneDays: '達成日数',
  dayRatio: '{{done}}/{{scheduled}}日',
  insights: '気づき',
  disclaimer:
    '気分と習慣は本人による記録です。このレポートは傾向を示すもので、原因や診断を示すものではありません。日記の本文は含まれません。',
};
