import type { TranslationWithoutSingular } from '../../translation';

export const ads: TranslationWithoutSingular['ads'] = {
  label: '광고',
  sectionTitle: '광고',
  footnote: '맞춤형 광고가 아니며, 기록한 내용은 광고주에게 전달되지 않아요.',
  remove: '광고 제거',
  privacyOptions: '광고 개인정보 설정',
  privacyOptionsFailed: '설정 화면을 열지 못했어요. 인터넷 연결을 확인한 뒤 다시 시도해 주세요.',
};
