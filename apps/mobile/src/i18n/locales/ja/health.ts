import type { TranslationWithoutSingular } from '../../translation';

export const health: TranslationWithoutSingular['health'] = {
  title: 'ヘルスケア',
  switchLabel: 'Appleヘルスケア',
  footnote: '歩数や睡眠と気分の関係がわかります。データは読み取るだけで、書き込みません。',
  problem: {
    noData:
      '過去30日間の歩数と睡眠のデータが見つかりませんでした。アクセスがオフになっているか、記録がありません。ヘルスケアアプリでプロフィール写真をタップし、「アプリ」でアクセスを確認してください。',
    notRequested:
      'この端末ではAppleヘルスケアとまだ連携していません。オンにしてアクセスを許可してください。',
  },
  readFailed:
    'Appleヘルスケアのデータを読み取れませんでした。しばらくしてからもう一度お試しください。',
  syncFailed: '歩数と睡眠を更新できませんでした。あとで自動的に再試行します。',
  removeData: '保存済みの歩数と睡眠を削除',
  removeTitle: '保存済みの歩数と睡眠を削除しますか？',
  removeMessage: '気づきに表示されなくなります。Appleヘルスケアのデータは変わりません。',
  remove: '削除',
  keep: '残す',
};
