import type { TranslationWithoutSingular } from '../../translation';

export const reminders: TranslationWithoutSingular['reminders'] = {
  title: '알림',
  add: '매일 알림 추가',
  edit: '{{time}} 알림',
  remove: '{{time}} 알림 삭제',
  time: '알림 시간',
  footnote: '그날의 기분과 습관을 모두 기록하면 알림을 보내지 않아요.',
  permissionMissing: '이 앱의 알림이 꺼져 있어서 알림을 보낼 수 없어요.',
  allow: '알림 켜기',
  permissionFailed: '휴대폰 설정에서 이 앱의 알림을 켜 주세요.',
  scheduleFailed: '알림을 업데이트하지 못했어요. 나중에 다시 시도할게요.',
  notificationTitle: '오늘 기분은 어때요?',
  notificationBody: '잠깐 오늘 하루를 돌아보세요.',
};
