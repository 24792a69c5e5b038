import type { TranslationWithoutSingular } from '../../translation';

export const appLock: TranslationWithoutSingular['appLock'] = {
  title: 'セキュリティ',
  switchLabel: 'アプリロック',
  footnote:
    'アプリを開くときに顔認証、指紋認証、または端末のパスコードが必要になります。アプリの切り替え画面でも内容を隠します。',
  passcodeMissing:
    'アプリロックには端末のパスコードが必要です。端末の設定でパスコードを登録してください。',
  lockedTitle: '日記はロックされています',
  lockedMessage: '顔認証、指紋認証、または端末のパスコードで解除できます。',
  unlock: 'ロックを解除',
  prompt: '本人確認を行います',
};
