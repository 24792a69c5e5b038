import type { TranslationWithoutSingular } from '../../translation';

export const insights: TranslationWithoutSingular['insights'] = {
  checkIn: '오늘 기분 기록하기',
  progress: {
    title: '{{logged}}/{{total}}일 기록',
    remaining_other:
      '{{count}}일만 더 기록하면 첫 인사이트를 볼 수 있어요. 연속이 아니어도 괜찮아요.',
  },
  heatmapTitle: '최근 28일',
  calendar: '달력',
  noCheckIns: '기록 없음',
  scoreSummary_other: '{{count}}일 기록, 평균 기분 {{average}}점',
  daysWith_other: '해당하는 날 {{count}}일',
  daysWithout_other: '아닌 날 {{count}}일',
  factor: {
    sleep: '7시간 이상 수면',
    steps: '8,000보 이상',
  },
  evidence: {
    early: '우연일 수 있어요',
    likely: '가능성 높은 패턴',
    strong: '뚜렷한 패턴',
  },
  evidenceMeaning: {
    early:
      '지금까지의 기록에서 보이는 차이지만, 아직 믿을 만한 패턴은 아니에요. 우연일 수도 있고, 요일이나 서서히 달라지는 기분 때문일 수도 있어요. 계속 살펴볼게요.',
    likely:
      '우연만으로 보기는 어려워요. 3주 이상 쌓인 기록에서 주말과 완만한 기분 변화를 감안해도 나타나는 차이예요. 기록이 더 쌓이면 사라질 수도 있어요.',
    strong:
      '우연일 가능성은 매우 낮아요. 6주 이상 쌓인 기록에서 주말과 완만한 기분 변화를 감안해도 나타나는 차이예요.',
  },
  patterns: {
    title: '기분과 관련 있는 것',
    summary: '각 항목에 해당하는 날과 아닌 날의 기분을 비교했어요.',
    empty:
      '아직 비교할 내용이 없어요. 습관을 체크하고 한 일을 태그로 남기면 여기에 패턴이 나타나요.',
    dayCounts: '해당하는 날 {{withCount}}일, 아닌 날 {{withoutCount}}일',
    nextDay: '다음 날 {{gap}} · {{evidence}}',
    showAll: '모두 보기',
    showFewer: '접기',
    noDifference: '아직 차이가 없어요',
  },
  unqualified: {
    missing: '비교하려면 더 필요해요: {{days}}',
    footnote:
      '비교하려면 습관을 실천한 날 {{minimum}}일과 하지 않은 날 {{minimum}}일의 기분 기록이 필요해요. 그렇다고 일부러 습관을 거를 필요는 없어요.',
  },
  weekdays: {
    title: '요일별 기분',
    mostStable: '기분이 가장 안정적인 요일은 {{weekday}}이에요.',
    mostStableSoFar: '지금까지는 {{weekday}}에 기분이 가장 안정적이었어요.',
    noneStable: '아직 가장 안정적인 요일을 꼽기는 어려워요.',
  },
  trend: {
    title: '기분의 흐름',
    summary: '{{days}}일 평균이 처음에는 {{first}}점, 가장 최근에는 {{last}}점이에요.',
  },
  detail: {
    title: '패턴',
    unavailable: '기록이 부족해요',
    sameDay: {
      title: '당일',
      higher: '이런 날에는 기분이 평균 {{gap}}점 높았어요.',
      lower: '이런 날에는 기분이 평균 {{gap}}점 낮았어요.',
      none: '해당하는 날과 아닌 날의 기분이 비슷했어요.',
    },
    nextDay: {
      title: '다음 날',
      higher: '그다음 날에는 기분이 평균 {{gap}}점 높았어요.',
      lower: '그다음 날에는 기분이 평균 {{gap}}점 낮았어요.',
      none: '다음 날 기분과의 뚜렷한 관련은 아직 보이지 않아요.',
    },
    footnote:
      '{{start}}부터 {{end}}까지의 기분 기록(1~5점)을 바탕으로 했어요. 숫자는 반올림했어요. 패턴은 함께 나타나는 것을 보여 줄 뿐, 원인을 뜻하지는 않아요.',
  },
  day: {
    edit: '이날 기록 수정',
    checkIn: '이날 기록하기',
    habitDone: '{{name}}: 완료',
    habitNotDone: '{{name}}: 하지 않음',
    journal: '일기',
    noJournalEntry: '이날 쓴 일기가 없어요.',
    editJournalEntry: '일기 수정',
  },
};
