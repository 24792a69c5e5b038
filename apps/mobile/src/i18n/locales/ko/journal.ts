import type { TranslationWithoutSingular } from '../../translation';

export const journal: TranslationWithoutSingular['journal'] = {
  title: '일기',
  allEntries: '모든 일기',
  bodyLabel: '일기 내용',
  placeholder: '몇 줄만 적어 보세요…',
  saved: '저장됨',
  savesAutomatically: '자동으로 저장돼요',
  deleteEntry: '일기 삭제',
  deleteTitle: '이 일기를 삭제할까요?',
  deleteMessage: '삭제하면 되돌릴 수 없어요.',
  search: '일기 검색',
  emptyTitle: '아직 일기가 없어요',
  emptyMessage: '오늘 하루를 한 문장으로 남겨 보세요.',
  goToToday: '오늘 화면으로 가기',
  noMatchTitle: '검색 결과가 없어요',
  noMatchMessage: '다른 단어나 단어의 일부로 검색해 보세요.',
};
