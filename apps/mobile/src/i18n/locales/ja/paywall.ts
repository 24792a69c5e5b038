import type { TranslationWithoutSingular } from '../../translation';

export const paywall: TranslationWithoutSingular['paywall'] = {
  title: 'Proで、自分をもっと知る',
  benefits: {
    weekly: {
      title: '週ごとの気づき',
      description: '先週の気分に見られた傾向がわかります',
    },
    coaching: {
      title: '毎日のコーチング',
      description: '直近7日間の記録から、小さなヒントを',
    },
    habits: {
      title: '習慣の数が無制限',
      description: '無料プランでは{{habitLimit}}個までです',
    },
    report: {
      title: '月間PDFレポート',
      description: '保存、印刷、共有ができます',
    },
    ads: {
      title: '広告なし',
      description: '自分の一日に集中できます',
    },
  },
  planLabel: 'プラン',
  plans: {
    yearly: {
      name: '年額プラン',
      price: '{{price}}／年',
    },
    monthly: {
      name: '月額プラン',
      price: '{{price}}／月',
    },
  },
  saving: '{{percent}}お得',
  priceAfterTrial: '{{dayCount}}日間無料、その後は{{price}}',
  priceWithoutTrial: '本日から{{price}}',
  startTrial: '無料体験を始める',
  subscribe: '登録する',
  renewalTerms:
    '料金は、登録時または無料体験の終了時にストアのアカウントに請求されます。無料体験または現在の期間が終わる24時間前までに解約しない場合、自動的に更新されます。ストアのアカウントからいつでも解約できます。',
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
  linkFailed: 'ページを開けませんでした。',
  unreachableTitle: 'ストアに接続できません',
  unreachableMessage: 'インターネット接続とストアへのサインインを確認してください。',
  purchase: {
    unlocked: 'Proへようこそ。すべての機能を使えます。',
    pending: '支払いまたは承認を待っています。完了するとProを使えるようになります。',
    cancelled: '購入をキャンセルしました。料金は請求されません。',
    refused: '購入を完了できませんでした。接続と支払い方法を確認して、もう一度お試しください。',
    unconfirmed:
      '購入は完了しましたが、Proをまだ有効にできていません。しばらくしてから「購入を復元」をタップしてください。',
  },
  restore: {
    label: '購入を復元',
    restored: 'サブスクリプションを復元しました。',
    notFound: 'このストアのアカウントには、有効なサブスクリプションがありません。',
    failed: '購入を復元できませんでした。接続を確認して、もう一度お試しください。',
  },
  sectionTitle: 'サブスクリプション',
  status: {
    free: {
      title: '無料プラン',
      description: '気分、日記、{{habitLimit}}個までの習慣',
    },
    trial: {
      title: 'Proを無料体験中',
      description: '{{date}}まで無料',
    },
    pro: {
      title: 'Proを利用中',
      description: 'ご利用ありがとうございます',
    },
    unconfirmed: {
      title: 'Proは一時停止中です',
      description: 'ストアで更新を確認するため、インターネットに接続してください',
    },
  },
  upgrade: 'Proにアップグレード',
  manage: 'サブスクリプションを管理',
};
