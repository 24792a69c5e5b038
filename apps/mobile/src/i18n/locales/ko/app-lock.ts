import type { TranslationWithoutSingular } from '../../translation';

export const appLock: TranslationWithoutSingular['appLock'] = {
  title: '보안',
  switchLabel: '앱 잠금',
  footnote: '얼굴, 지문 또는 휴대폰 암호로만 앱을 열 수 있고, 앱 전환 화면에서도 내용을 가려요.',
  passcodeMissing:
    '앱 잠금은 휴대폰에 암호가 있어야 작동해요. 휴대폰 설정에서 암호를 설정해 주세요.',
  lockedTitle: '일기가 잠겨 있어요',
  lockedMessage: '얼굴, 지문 또는 휴대폰 암호로 열어 주세요.',
  unlock: '잠금 해제',
  prompt: '본인 확인이 필요해요',
};
