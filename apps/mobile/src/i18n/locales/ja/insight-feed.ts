import type { TranslationWithoutSingular } from '../../translation';

export const insightFeed: TranslationWithoutSingular['insightFeed'] = {
  title: {
    first: '最初の気づき',
    weekly: '週ごとの気づき',
    coaching: '毎日のコーチング',
  },
  period: '{{start}}〜{{end}}',
  locked: {
    weekly: '毎週月曜日に、先週の変化と確かな傾向をお届けします。',
    coaching: '直近7日間をもとに、小さな提案を毎日ひとつお届けします。',
  },
  notEnoughData:
    '先週は記録が足りませんでした。今週{{dayCount}}日以上気分を記録すると、月曜日に気づきが届きます。あとから記録した日も含まれます。',
  nextWeekly: '先週の気づきは、この画面のいちばん上にあります。次は月曜日に届きます。',
  preparing: '最近の記録を確認しています…',
  failed: '現在、AIの文章を取得できません。',
  retry: '再試行',
  offline: 'オフラインです。接続が戻ったら再試行します。',
  history: {
    title: 'すべての気づき',
  },
  ai: {
    title: 'AIによる文章',
    description:
      '気づきや質問の文章を作るため、統計、気分のスコア、標準のタグ、ランダムなIDを当アプリのサーバーに送ります。入力した文字は一切送りません。',
    sectionTitle: 'プライバシー',
  },
  support: {
    title: 'つらい日が続いていますね',
    message:
      'ひとりで抱えなくても大丈夫です。信頼できる人や、無料で秘密が守られる相談窓口に話すと、少し楽になるかもしれません。',
    open: '相談窓口を探す',
    dismiss: '閉じる',
    openFailed: 'ページを開けませんでした。findahelpline.comからご覧いただけます。',
  },
};
