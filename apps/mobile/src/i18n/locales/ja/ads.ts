import type { TranslationWithoutSingular } from '../../translation';

export const ads: TranslationWithoutSingular['ads'] = {
  label: '広告',
  sectionTitle: '広告',
  footnote: '広告はパーソナライズされません。記録した内容が広告主に渡ることもありません。',
  remove: '広告を非表示にする',
  privacyOptions: '広告のプライバシー設定',
  privacyOptionsFailed: 'フォームを開けませんでした。接続を確認して、もう一度お試しください。',
};
