import type { TranslationWithoutSingular } from '../../translation';

export const insights: TranslationWithoutSingular['insights'] = {
  checkIn: '记录今天的心情',
  progress: {
    title: '已记录 {{logged}}/{{total}} 天',
    remaining_other: '再记录 {{count}} 天，就能收到第一条洞察。不连续也没关系。',
  },
  heatmapTitle: '最近 28 天',
  calendar: '日历',
  noCheckIns: '暂无记录',
  scoreSummary_other: '已记录 {{count}} 天，平均心情 {{average}} 分',
  daysWith_other: '有此项 {{count}} 天',
  daysWithout_other: '无此项 {{count}} 天',
  factor: {
    sleep: '睡满 7 小时',
    steps: '走满 8,000 步',
  },
  evidence: {
    early: '可能是巧合',
    likely: '很可能有规律',
    strong: '有明显规律',
  },
  evidenceMeaning: {
    early:
      '这是目前记录呈现的情况，还算不上可靠的规律。它可能只是巧合，也可能与星期几或心情的缓慢变化有关。我们会继续观察。',
    likely:
      '这不太可能只是巧合。在至少三周的记录中，即使考虑了周末和心情的缓慢变化，它依然存在。随着记录增多，它仍可能消失。',
    strong:
      '这只是巧合的可能性很小。在至少六周的记录中，即使考虑了周末和心情的缓慢变化，它依然存在。',
  },
  patterns: {
    title: '与心情相关的事',
    summary: '逐项比较：有这一项的日子和没有的日子，心情差多少。',
    empty: '暂时还无法比较。给习惯打卡、用标签记下做过的事，规律就会显示在这里。',
    dayCounts: '{{withCount}} 天有，{{withoutCount}} 天没有',
    nextDay: '次日 {{gap}} · {{evidence}}',
    showAll: '显示全部',
    showFewer: '收起',
    noDifference: '目前没有差别',
  },
  unqualified: {
    missing: '还需记录：{{days}}',
    footnote: '完成和未完成习惯的日子各有 {{minimum}} 天心情记录，才能比较。不必为此特意中断习惯。',
  },
  weekdays: {
    title: '一周各天的心情',
    mostStable: '你的心情在{{weekday}}最稳定。',
    mostStableSoFar: '到目前为止，你的心情在{{weekday}}最稳定。',
    noneStable: '暂时还看不出哪一天最稳定。',
  },
  trend: {
    title: '心情走势',
    summary: '你的 {{days}} 天平均心情起初为 {{first}} 分，最近为 {{last}} 分。',
  },
  detail: {
    title: '规律',
    unavailable: '记录天数不足',
    sameDay: {
      title: '当天',
      higher: '在这些日子里，你的心情平均高 {{gap}} 分。',
      lower: '在这些日子里，你的心情平均低 {{gap}} 分。',
      none: '无论有没有这一项，你的心情都差不多。',
    },
    nextDay: {
      title: '次日',
      higher: '到了第二天，你的心情平均高 {{gap}} 分。',
      lower: '到了第二天，你的心情平均低 {{gap}} 分。',
      none: '目前没有发现与次日心情的可靠关联。',
    },
    footnote:
      '基于你从{{start}}到{{end}}的心情记录（1 至 5 分），数值已四舍五入。规律只说明哪些事同时出现，不代表因果关系。',
  },
  day: {
    edit: '编辑这一天',
    checkIn: '记录这一天',
    habitDone: '{{name}}：已完成',
    habitNotDone: '{{name}}：未完成',
    journal: '日记',
    noJournalEntry: '这一天没有日记。',
    editJournalEntry: '编辑日记',
  },
};
