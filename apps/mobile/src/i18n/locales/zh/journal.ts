import type { TranslationWithoutSingular } from '../../translation';

export const journal: TranslationWithoutSingular['journal'] = {
  title: '日记',
  allEntries: '全部日记',
  bodyLabel: '日记内容',
  placeholder: '写几句吧…',
  saved: '已保存',
  savesAutomatically: '边写边自动保存',
  deleteEntry: '删除日记',
  deleteTitle: '要删除这篇日记吗？',
  deleteMessage: '删除后无法恢复。',
  search: '搜索日记',
  emptyTitle: '还没有日记',
  emptyMessage: '用一句话写写今天就够了。',
  goToToday: '前往“今天”',
  noMatchTitle: '没有找到结果',
  noMatchMessage: '换个词，或只输入词的一部分试试。',
};
