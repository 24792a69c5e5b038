import type { TranslationWithoutSingular } from '../../translation';

export const journal: TranslationWithoutSingular['journal'] = {
  title: '日記',
  allEntries: 'すべての日記',
  bodyLabel: '日記の本文',
  placeholder: '少しだけ書いてみましょう…',
  saved: '保存済み',
  savesAutomatically: '自動で保存されます',
  deleteEntry: '日記を削除',
  deleteTitle: 'この日記を削除しますか？',
  deleteMessage: 'この操作は元に戻せません。',
  search: '日記を検索',
  emptyTitle: 'まだ日記がありません',
  emptyMessage: '今日のことを一文書くだけで十分です。',
  goToToday: '「今日」を開く',
  noMatchTitle: '見つかりませんでした',
  noMatchMessage: '別の言葉や、言葉の一部で試してみてください。',
};
