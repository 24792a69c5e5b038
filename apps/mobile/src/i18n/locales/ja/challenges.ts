import type { TranslationWithoutSingular } from '../../translation';

export const challenges: TranslationWithoutSingular['challenges'] = {
  title: 'チャレンジ',
  summary: '自分のペースで取り組む5つの小さな目標',
  activeCount: '{{activeCount}}件に挑戦中',
  introduction: '始めた日から、進み具合が自動で記録されます。',
  name: {
    mood_streak: '1週間連続',
    journal_days: '日記の時間',
    all_habits: 'パーフェクトデー',
    mood_total: '自分を知る',
    sleep_days: 'ぐっすり睡眠',
  },
  goal: {
    mood_streak: '{{target}}日連続で気分を記録する',
    journal_days: '日記を{{target}}日書く',
    all_habits: 'すべての習慣を{{target}}日達成する',
    mood_total: '合計{{target}}日、気分を記録する',
    sleep_days: '7時間以上の睡眠を{{target}}日とる',
  },
  progress: '{{progress}}/{{target}}日',
  startedOn: '{{date}}から',
  completed: '達成',
  start: '始める',
  restart: 'もう一度始める',
  abandon: 'やめる',
  actionLabel: '{{action}}：{{name}}',
  abandonTitle: 'このチャレンジをやめますか？',
  abandonMessage: 'いつでも最初からやり直せます。',
  keepGoing: '続ける',
  celebration: 'おめでとうございます！チャレンジ「{{name}}」を達成しました。',
  note: {
    needsSleepData: 'Appleヘルスケアの睡眠データが必要です。設定から連携できます。',
    noSleepData:
      '睡眠データが必要です。Appleヘルスケアに最近の記録がないか、睡眠へのアクセスがオフになっています。',
    healthUnavailable: '睡眠データが必要ですが、この端末では読み取れません。',
    needsHabit: '習慣を追加すると、日数がカウントされます。',
  },
};
