import type { TranslationWithoutSingular } from '../../translation';

export const onboarding: TranslationWithoutSingular['onboarding'] = {
  title: '기분 좋은 날에는 무엇이 함께할까요?',
  subtitle:
    '하루 두 번만 탭하면 일주일 뒤 첫 인사이트가 나와요. 계정은 필요 없고, 기록은 휴대폰에 저장돼요.',
  start: '시작하기',
};
