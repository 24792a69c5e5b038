import type { TranslationWithoutSingular } from '../../translation';

export const music: TranslationWithoutSingular['music'] = {
  title: '音楽',
  todayMood: '今日の気分：{{mood}}',
  name: {
    '1': '心に寄り添う',
    '2': 'そっと前向きに',
    '3': '集中',
    '4': 'ごきげんなリズム',
    '5': 'お祝い気分',
  },
  description: {
    '1': 'そばにいてくれる、やさしい曲です。',
    '2': '少し光が差すような、穏やかな曲です。',
    '3': '落ち着いた一日に合う音楽です。',
    '4': 'いい一日にぴったりの、明るい曲です。',
    '5': '音量を上げて、今日を楽しみましょう。',
  },
  open: 'Spotifyで開く',
  privacyNote: 'プレイリストの検索が開きます。Spotifyに渡るのは検索語だけです。',
  openFailed:
    'Spotifyを開けませんでした。Spotifyかブラウザがインストールされているか確認してください。',
  emptyTitle: '今日の気分はどうですか？',
  emptyMessage: '気分を記録すると、それに合う音楽をおすすめします。',
  checkIn: '気分を記録する',
};
