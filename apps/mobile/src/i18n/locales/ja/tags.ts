import type { TranslationWithoutSingular } from '../../translation';

export const tags: TranslationWithoutSingular['tags'] = {
  title: 'タグ',
  newTag: '新しいタグ',
  editTag: 'タグを編集',
  manageTags: 'タグを管理',
  name: '名前',
  kindLabel: '種類',
  kind: {
    feeling: '気持ち',
    context: 'できごと',
  },
  kindHint: {
    feeling: 'どう感じたかを表します。気分との比較には使いません。',
    context: '何を、どこで、誰としたかを表します。「気づき」で気分と比較します。',
  },
  hidden: '非表示',
  hide: 'このタグを非表示にする',
  hideHint: 'すでに付けた日には残ります',
  error: {
    labelRequired: 'タグの名前を入力してください。',
    labelTooLong: '{{maxLength}}文字以内で入力してください。',
    labelDuplicate: '同じ名前のタグがすでにあります。',
  },
};
