import type { TranslationWithoutSingular } from '../../translation';

export const app: TranslationWithoutSingular['app'] = {
  tabs: {
    Today: '今日',
    Habits: '習慣',
    Insights: '気づき',
    Settings: '設定',
  },
  save: '保存',
  cancel: 'キャンセル',
  delete: '削除',
  done: '完了',
  close: '閉じる',
  back: '戻る',
  retry: 'もう一度試す',
  loading: '読み込み中',
  pro: 'Pro',
  saveFailed: '保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  discardTitle: '変更を破棄しますか？',
  discardMessage: 'まだ保存されていません。',
  discard: '破棄',
  keepEditing: '編集を続ける',
  openFailedTitle: '記録を開けませんでした',
  openFailedMessage:
    '何も削除されていません。端末に空き容量があるか、アプリが最新かを確認して、もう一度お試しください。',
  errorTitle: '問題が発生しました',
  errorMessage: '保存した内容はすべて端末に残っています。',
};
