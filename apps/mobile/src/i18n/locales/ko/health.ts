import type { TranslationWithoutSingular } from '../../translation';

export const health: TranslationWithoutSingular['health'] = {
  title: '건강',
  switchLabel: 'Apple 건강',
  footnote: '걸음 수와 수면이 기분과 어떤 관련이 있는지 살펴보세요. 데이터는 읽기만 해요.',
  problem: {
    noData:
      '최근 30일 동안의 걸음 수나 수면 데이터를 찾지 못했어요. 접근 권한이 꺼져 있거나 기록된 데이터가 없어요. 건강 앱에서 프로필 사진을 누른 뒤 ‘앱’에서 접근 권한을 확인해 주세요.',
    notRequested:
      '이 휴대폰에서는 아직 Apple 건강이 연결되지 않았어요. 스위치를 켜고 접근을 허용해 주세요.',
  },
  readFailed: 'Apple 건강 데이터를 읽지 못했어요. 잠시 후 다시 시도해 주세요.',
  syncFailed: '걸음 수와 수면 데이터를 업데이트하지 못했어요. 나중에 다시 시도할게요.',
  removeData: '저장된 걸음 수와 수면 데이터 삭제',
  removeTitle: '저장된 걸음 수와 수면 데이터를 삭제할까요?',
  removeMessage: '인사이트에 더 이상 나오지 않아요. Apple 건강의 데이터는 그대로 남아요.',
  remove: '삭제',
  keep: '유지',
};
