import type { TranslationWithoutSingular } from '../../translation';

export const insights: TranslationWithoutSingular['insights'] = {
  checkIn: '今日の気分を記録する',
  progress: {
    title: '{{logged}}/{{total}}日 記録済み',
    remaining_other:
      'あと{{count}}日記録すると、最初の気づきが届きます。連続でなくても大丈夫です。',
  },
  heatmapTitle: '過去28日間',
  calendar: 'カレンダー',
  noCheckIns: '記録なし',
  scoreSummary_other: '{{count}}日分の記録、気分の平均は{{average}}',
  daysWith_other: 'ありの日 {{count}}日',
  daysWithout_other: 'なしの日 {{count}}日',
  factor: {
    sleep: '7時間以上の睡眠',
    steps: '8,000歩以上',
  },
  evidence: {
    early: '偶然の可能性あり',
    likely: '傾向がありそう',
    strong: 'はっきりした傾向',
  },
  evidenceMeaning: {
    early:
      'これまでの記録ではこうなっていますが、確かな傾向とは言えません。偶然や曜日、気分のゆるやかな変化によるものかもしれません。引き続き見ていきます。',
    likely:
      '偶然だけとは考えにくい差です。3週間分以上の記録で、週末や気分のゆるやかな変化を考慮しても見られます。記録が増えると消えることもあります。',
    strong:
      'この差が単なる偶然である可能性は、とても低いです。6週間分以上の記録で、週末や気分のゆるやかな変化を考慮しても見られます。',
  },
  patterns: {
    title: '気分と関連すること',
    summary: '項目ごとに、あった日となかった日の気分を比べています。',
    empty:
      'まだ比べられるものがありません。習慣をチェックし、したことをタグで残すと、ここに傾向が表示されます。',
    dayCounts: 'あり{{withCount}}日、なし{{withoutCount}}日',
    nextDay: '翌日 {{gap}} · {{evidence}}',
    showAll: 'すべて表示',
    showFewer: '折りたたむ',
    noDifference: '今のところ差なし',
  },
  unqualified: {
    missing: '比較に足りない記録：{{days}}',
    footnote:
      '比較には、習慣をした日{{minimum}}日分と、しなかった日{{minimum}}日分の気分の記録が必要です。そのために習慣を休む必要はありません。',
  },
  weekdays: {
    title: '曜日ごとの気分',
    mostStable: '気分がいちばん安定しているのは{{weekday}}です。',
    mostStableSoFar: 'これまでのところ、気分がいちばん安定していたのは{{weekday}}です。',
    noneStable: 'いちばん安定している曜日は、まだわかりません。',
  },
  trend: {
    title: '気分の推移',
    summary: '{{days}}日間の平均は、はじめが{{first}}、最新が{{last}}です。',
  },
  detail: {
    title: '傾向',
    unavailable: '記録が足りません',
    sameDay: {
      title: '当日',
      higher: 'あてはまる日は、気分が平均で{{gap}}ポイント高めでした。',
      lower: 'あてはまる日は、気分が平均で{{gap}}ポイント低めでした。',
      none: 'あった日もなかった日も、気分はほぼ同じでした。',
    },
    nextDay: {
      title: '翌日',
      higher: 'その翌日は、気分が平均で{{gap}}ポイント高めでした。',
      lower: 'その翌日は、気分が平均で{{gap}}ポイント低めでした。',
      none: '翌日の気分との確かな関連は、今のところ見られません。',
    },
    footnote:
      '{{start}}から{{end}}までの気分の記録（1〜5）に基づいています。数値は四捨五入しています。傾向は関連を示すもので、原因を示すものではありません。',
  },
  day: {
    edit: 'この日の記録を編集',
    checkIn: 'この日を記録する',
    habitDone: '{{name}}：達成',
    habitNotDone: '{{name}}：未達成',
    journal: '日記',
    noJournalEntry: 'この日の日記はありません。',
    editJournalEntry: '日記を編集',
  },
};
