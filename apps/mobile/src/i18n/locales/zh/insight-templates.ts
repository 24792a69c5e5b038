import type { TranslationWithoutSingular } from '../../translation';

export const insightTemplates: TranslationWithoutSingular['insightTemplates'] = {
  factor:
    '在{{condition}}的日子里，你的心情平均{{difference}}（这样的日子有 {{withCount}} 天，其余 {{withoutCount}} 天）。',
  next_day:
    '在{{condition}}的日子之后，你次日的心情平均{{difference}}（这样的日子有 {{withCount}} 天，其余 {{withoutCount}} 天）。',
  condition: {
    habit: '完成“{{name}}”这个习惯',
    tag: '带有“{{name}}”标签',
    sleep: '睡满 {{hours}} 小时',
    steps: '走满 {{steps}} 步',
  },
  higher_other: '高 {{gap}} 分',
  lower_other: '低 {{gap}} 分',
  evidence: {
    early: '这仍可能是巧合，我们会继续观察。',
    likely: '这很可能不只是巧合。',
    strong: '这是巧合的可能性很小。',
  },
  moodChange: '那一周你的心情平均为 {{average}} 分，比之前几周{{difference}}。',
  habitChange_zero: '那一周你暂停了“{{name}}”这个习惯，前一周完成了 {{previousCount}} 天。',
  habitChange_other:
    '那一周你有 {{count}} 天完成了“{{name}}”这个习惯，前一周是 {{previousCount}} 天。',
  stableWeekday:
    '到目前为止，你在{{weekday}}的心情最稳定，{{dayCount}} 次记录平均为 {{average}} 分。',
  bestDay: '你心情最好的一天是{{weekday}}，当天为 {{score}} 分，整体平均为 {{average}} 分。',
  summary: '在 {{dayCount}} 次记录中，你的心情平均为 {{average}} 分（满分 5 分）。',
  topScore_other: '最高是 {{score}} 分，共有 {{count}} 天。',
  sameScore: '每次的分数都一样。',
  notCausal: '这并不表示这个习惯就是原因。',
  coaching: {
    linked_habit: {
      1: '在完成“{{name}}”这个习惯的日子里，你的心情平均{{difference}}。',
    },
    gentle_habit: {
      1: '这几天似乎不太好过。保持“{{name}}”这个习惯，也是照顾自己的一个小办法。',
    },
    continue_habit: {
      1: '“{{name}}”这个习惯保持得不错：过去七天，{{scheduledCount}} 次里完成了 {{doneCount}} 次。',
      2: '“{{name}}”这个习惯进展顺利：最近一周计划了 {{scheduledCount}} 天，完成了 {{doneCount}} 天。',
      3: '过去七天里，你有 {{doneCount}} 天坚持了“{{name}}”这个习惯。',
    },
    plan_habit: {
      1: '过去七天，你为“{{name}}”这个习惯打卡了 {{doneCount}} 次。',
      2: '最近一周，“{{name}}”这个习惯完成了 {{doneCount}} 次，这是个不错的基础。',
      3: '过去七天里，你有 {{doneCount}} 天完成了“{{name}}”这个习惯。',
    },
    start_habit: {
      1: '“{{name}}”这个习惯在你的清单上。',
      2: '又到了可以完成“{{name}}”这个习惯的一天。',
      3: '给“{{name}}”这个习惯留点时间吧。',
    },
  },
  tips: {
    habit: {
      1: '今天挑个方便的时间来做吧。',
      2: '今天试着把它和本来就会做的事连在一起。',
      3: '今天花一点时间，想想当初为什么选了它。',
      4: '今天在显眼的地方给自己留张便条吧。',
      5: '想好一个小奖励，今天完成后送给自己。',
      6: '如果今天需要用到什么，现在就先准备好吧。',
      7: '想一想今天可能会被什么打断，再想个应对的办法。',
      8: '今天打卡的时候，停一下，留意自己的感受。',
      9: '今天为它设个闹钟，就不用一直惦记了。',
      10: '想象一下，今天你会在哪里完成它。',
      11: '想一个小办法，让今天做起来更愉快一些。',
    },
    rest: {
      1: '这几天似乎不太好过。今天给自己安静的十分钟，什么都不用做。',
      2: '最近挺不容易的。今天给让你安心的人发条简短的消息吧。',
      3: '低落的日子里，小事也很重要。今天慢慢喝一杯热饮吧。',
      4: '最近低落的日子有点多。今天晒几分钟太阳，就是个不错的目标。',
      5: '这一周并不轻松。今天像对好朋友那样对自己说话吧。',
    },
    reflect: {
      1: '今天找个时间停一停，慢慢呼吸三次，留意自己的感受。',
      2: '今天把手机收好，到外面待五分钟。',
      3: '今晚用一句话，写下一个想留住的瞬间。',
      4: '今天向一位好久没联系的人问声好吧。',
      5: '为今天挑一件值得期待的小事吧。',
    },
    savor: {
      1: '这一周过得不错。挑一件让你开心的事，今天再做一次吧。',
      2: '这几天状态很好。把顺利的事写下来，留给需要它的那一天。',
      3: '最近过得挺好。今天向陪伴过你的人道声谢吧。',
      4: '你最近心情不错。今天拍下一样让你微笑的东西吧。',
      5: '度过了愉快的一周，今天花两分钟，为下周计划一件开心的事吧。',
    },
  },
};
