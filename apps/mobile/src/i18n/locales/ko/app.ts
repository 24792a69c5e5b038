import type { TranslationWithoutSingular } from '../../translation';

export const app: TranslationWithoutSingular['app'] = {
  tabs: {
    Today: '오늘',
    Habits: '습관',
    Insights: '인사이트',
    Settings: '설정',
  },
  save: '저장',
  cancel: '취소',
  delete: '삭제',
  done: '완료',
  close: '닫기',
  back: '뒤로',
  retry: '다시 시도',
  loading: '불러오는 중',
  pro: 'Pro',
  saveFailed: '저장하지 못했어요. 휴대폰의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  discardTitle: '저장하지 않고 나갈까요?',
  discardMessage: '변경한 내용이 사라져요.',
  discard: '나가기',
  keepEditing: '계속 수정',
  openFailedTitle: '기록을 열지 못했어요',
  openFailedMessage:
    '삭제된 기록은 없어요. 저장 공간이 충분한지, 앱이 최신 버전인지 확인한 뒤 다시 시도해 주세요.',
  errorTitle: '문제가 생겼어요',
  errorMessage: '저장한 내용은 모두 휴대폰에 그대로 있어요.',
};
