import type { TranslationWithoutSingular } from '../../translation';

export const tags: TranslationWithoutSingular['tags'] = {
  title: '태그',
  newTag: '새 태그',
  editTag: '태그 수정',
  manageTags: '태그 관리',
  name: '이름',
  kindLabel: '종류',
  kind: {
    feeling: '감정',
    context: '상황',
  },
  kindHint: {
    feeling: '어떤 감정이었는지 나타내요. 감정은 기분과 비교하지 않아요.',
    context: '무엇을, 어디서, 누구와 했는지 나타내요. 인사이트에서 기분과 비교해요.',
  },
  hidden: '숨김',
  hide: '이 태그 숨기기',
  hideHint: '이미 기록한 날에는 그대로 남아요',
  error: {
    labelRequired: '태그 이름을 입력해 주세요.',
    labelTooLong: '{{maxLength}}자 이내로 입력해 주세요.',
    labelDuplicate: '같은 이름의 태그가 이미 있어요.',
  },
};
