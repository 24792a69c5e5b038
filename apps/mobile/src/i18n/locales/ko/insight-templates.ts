import type { TranslationWithoutSingular } from '../../translation';

export const insightTemplates: TranslationWithoutSingular['insightTemplates'] = {
  factor:
    '{{condition}} 날에는 기분이 평균 {{difference}}(해당 {{withCount}}일, 그 외 {{withoutCount}}일).',
  next_day:
    '{{condition}} 날의 다음 날에는 기분이 평균 {{difference}}(해당 {{withCount}}일, 그 외 {{withoutCount}}일).',
  condition: {
    habit: '‘{{name}}’ 습관을 실천한',
    tag: '‘{{name}}’ 태그를 붙인',
    sleep: '{{hours}}시간 이상 자고 일어난',
    steps: '{{steps}}보 이상 걸은',
  },
  higher: '{{gap}}점 높았어요',
  lower: '{{gap}}점 낮았어요',
  evidence: {
    early: '아직은 우연일 수 있어서 계속 살펴볼게요.',
    likely: '우연이 아닐 가능성이 높아요.',
    strong: '우연일 가능성은 매우 낮아요.',
  },
  moodChange: '그 주의 기분은 평균 {{average}}점으로, 이전 몇 주보다 {{difference}}.',
  habitChange_zero:
    '그 주에는 ‘{{name}}’ 습관을 쉬어 갔어요. 전주에는 {{previousCount}}일 실천했어요.',
  habitChange_other:
    '그 주에는 ‘{{name}}’ 습관을 {{count}}일 실천했어요. 전주에는 {{previousCount}}일이었어요.',
  stableWeekday:
    '지금까지는 {{weekday}}의 기분이 가장 안정적이었어요. {{dayCount}}번 기록한 평균은 {{average}}점이에요.',
  bestDay:
    '기분 점수가 가장 높았던 날은 {{weekday}}로, {{score}}점이었어요. 평균은 {{average}}점이에요.',
  summary: '{{dayCount}}일 동안 기록한 기분은 5점 만점에 평균 {{average}}점이었어요.',
  topScore_other: '가장 높은 점수인 {{score}}점을 {{count}}일 기록했어요.',
  sameScore: '매번 같은 점수였어요.',
  coaching: {
    linked_habit: '‘{{name}}’ 습관을 실천한 날에는 기분이 평균 {{difference}}.',
    continue_habit:
      '‘{{name}}’ 습관을 잘 이어 가고 있어요. 지난 7일 동안 {{scheduledCount}}번 중 {{doneCount}}번 실천했어요.',
    plan_habit:
      '지난 7일 동안 ‘{{name}}’ 습관에 {{scheduledCount}}번 중 {{doneCount}}번 시간을 냈어요.',
    start_habit: '‘{{name}}’ 습관을 새롭게 시작하기 좋은 날이에요.',
    gentle_habit: '요 며칠 힘들었던 것 같아요. ‘{{name}}’ 습관도 편안한 마음으로 대해 주세요.',
  },
  tips: {
    habit: {
      1: '오늘 언제 하면 편할지 시간을 정해 보세요.',
      2: '오늘은 식사처럼 늘 하는 일에 이어서 해 보세요.',
      3: '오늘 잠깐, 이 습관을 고른 이유를 떠올려 보세요.',
      4: '오늘 눈에 잘 띄는 곳에 메모를 남겨 보세요.',
      5: '오늘 실천한 뒤 나에게 줄 작은 선물을 정해 보세요.',
      6: '오늘 필요한 것이 있다면 지금 미리 준비해 두세요.',
      7: '오늘 방해가 될 만한 일 하나와 대처법을 생각해 보세요.',
      8: '오늘 체크할 때 잠시 멈춰 기분을 살펴보세요.',
      9: '계속 신경 쓰지 않아도 되도록 오늘은 알람을 맞춰 보세요.',
      10: '오늘 어디에서 실천할지 머릿속에 그려 보세요.',
      11: '오늘 조금 더 즐겁게 할 방법을 하나 생각해 보세요.',
    },
    rest: {
      1: '요 며칠 힘들었던 것 같아요. 오늘은 아무것도 하지 않는 10분을 가져 보세요.',
      2: '힘든 시간이 이어졌네요. 오늘은 마음 편한 사람에게 짧은 메시지를 보내 보세요.',
      3: '지친 날들 뒤에는 작은 일도 소중해요. 오늘은 따뜻한 음료를 천천히 마셔 보세요.',
      4: '요즘 가라앉은 날이 많았어요. 오늘은 햇빛을 몇 분 쬐는 것도 좋은 목표예요.',
      5: '쉽지 않은 한 주였어요. 오늘은 친한 친구에게 하듯 나에게 말을 건네 보세요.',
    },
    reflect: {
      1: '오늘 한 번 멈춰서 천천히 세 번 숨을 쉬고, 기분을 살펴보세요.',
      2: '오늘은 휴대폰을 주머니에 넣고 5분만 바깥에 나가 보세요.',
      3: '오늘 밤, 간직하고 싶은 순간을 한 문장으로 적어 보세요.',
      4: '오늘은 한동안 소식이 뜸했던 사람에게 안부를 전해 보세요.',
      5: '오늘 기대할 만한 작은 일을 하나 정해 보세요.',
    },
    savor: {
      1: '좋은 한 주였어요. 즐거웠던 일 하나를 골라 오늘 다시 해 보세요.',
      2: '요 며칠 기분이 좋았네요. 필요한 날 꺼내 볼 수 있게 좋았던 일을 적어 두세요.',
      3: '좋은 날들이 이어졌어요. 오늘은 함께해 준 사람에게 고마움을 전해 보세요.',
      4: '요즘 기분이 좋은 편이에요. 오늘은 미소 짓게 하는 것을 사진으로 남겨 보세요.',
      5: '좋은 한 주를 보냈으니, 오늘 2분만 내어 다음 주의 즐거운 일을 계획해 보세요.',
    },
  },
};
