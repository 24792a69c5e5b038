import type { TranslationWithoutSingular } from '../../translation';

export const insightFeed: TranslationWithoutSingular['insightFeed'] = {
  title: {
    first: '첫 인사이트',
    weekly: '주간 인사이트',
    coaching: '데일리 코칭',
  },
  period: '{{start}} ~ {{end}}',
  locked: {
    weekly: '월요일마다 지난주에 달랐던 점과 믿을 만한 패턴을 알려 드려요.',
    coaching: '지난 7일을 바탕으로 매일 작은 제안을 하나 드려요.',
  },
  notEnoughData:
    '지난주는 기록이 부족해요. 이번 주에 {{dayCount}}일 이상 기분을 기록하면 월요일에 인사이트가 도착해요. 나중에 채워 넣은 날도 포함돼요.',
  nextWeekly: '지난주 인사이트는 이 화면 맨 위에 있어요. 다음 인사이트는 월요일에 도착해요.',
  preparing: '최근 기록을 살펴보고 있어요…',
  failed: '지금은 AI 문장을 불러올 수 없어요.',
  retry: '다시 시도',
  offline: '오프라인 상태예요. 연결되면 다시 시도할게요.',
  history: {
    title: '모든 인사이트',
  },
  ai: {
    title: 'AI 문장',
    description:
      '인사이트와 일기 질문을 만들기 위해 통계, 기분 점수, 기본 태그, 무작위 ID만 저희 서버로 보내고, 직접 입력한 내용은 보내지 않아요.',
    sectionTitle: '개인정보 보호',
  },
  support: {
    title: '요 며칠 많이 힘들었죠',
    message:
      '혼자 견디지 않아도 돼요. 믿을 수 있는 사람에게 털어놓거나, 비밀이 보장되는 무료 상담 전화를 이용하면 도움이 될 수 있어요.',
    open: '상담 전화 찾기',
    dismiss: '닫기',
    openFailed: '페이지를 열지 못했어요. findahelpline.com에 직접 접속해 주세요.',
  },
};
