import type { TranslationWithoutSingular } from '../../translation';

export const challenges: TranslationWithoutSingular['challenges'] = {
  title: '챌린지',
  summary: '내 속도로 도전하는 다섯 가지 작은 목표',
  activeCount: '{{activeCount}}개 진행 중',
  introduction: '시작한 날부터 진행 상황이 자동으로 기록돼요.',
  name: {
    mood_streak: '일주일 연속',
    journal_days: '나의 일기장',
    all_habits: '빠짐없는 하루',
    mood_total: '나를 알아가기',
    sleep_days: '푹 자기',
  },
  goal: {
    mood_streak: '{{target}}일 연속으로 기분 기록하기',
    journal_days: '일기 {{target}}일 쓰기',
    all_habits: '모든 습관을 완료한 날 {{target}}일 만들기',
    mood_total: '총 {{target}}일 기분 기록하기',
    sleep_days: '7시간 이상 잔 날 {{target}}일 만들기',
  },
  progress: '{{target}}일 중 {{progress}}일',
  startedOn: '{{date}}부터',
  completed: '완료',
  start: '시작하기',
  restart: '다시 시작',
  abandon: '그만두기',
  actionLabel: '{{action}}: {{name}}',
  abandonTitle: '이 챌린지를 그만둘까요?',
  abandonMessage: '언제든 처음부터 다시 시작할 수 있어요.',
  keepGoing: '계속하기',
  celebration: '축하해요! ‘{{name}}’ 챌린지를 완료했어요.',
  note: {
    needsSleepData: 'Apple 건강의 수면 데이터가 필요해요. 설정에서 연결할 수 있어요.',
    noSleepData:
      '수면 데이터가 필요해요. Apple 건강에 최근 수면 기록이 없거나 수면 접근 권한이 꺼져 있어요.',
    healthUnavailable: '수면 데이터가 필요하지만 이 기기에서는 읽을 수 없어요.',
    needsHabit: '습관을 추가해야 진행할 수 있어요.',
  },
};
