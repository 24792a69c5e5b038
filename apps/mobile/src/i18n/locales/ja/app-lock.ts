import type { TranslationWithoutSingular } from '../../translation';

export const appLock: TranslationWithoutSingular['appLock'] = {
  title: 'セキュリティ',
  switchLabel: 'アプリロック',
  footnote:
    '顔、指紋、または端末のパスコードでのみ開けるようにし、アプリの切り替え画面でも内容を隠します。',
  passcodeMissing:
    'アプリロックには端末のパスコードが必要です。端末の設定でパスコードを登録してください。',
  lockedTitle: '日記はロックされています',
  lockedMessage: '顔、指紋、または端末のパスコードで解除できます。',
  unlock: 'ロックを解除',
  prompt: '本人確認をしてください',
};
