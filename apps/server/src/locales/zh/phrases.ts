import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count}分' },
  days: { other: '{count}天' },
  higher: '高{points}',
  lower: '低{points}',
  factors: {
    habit: '完成“{name}”习惯',
    tag: '带有“{name}”标签',
    sleep: '睡满{hours}小时',
    steps: '走满{steps}步',
  },
  habit: '“{name}”习惯',
  sameDayComparison: '在{factor}的{daysWith}里，比其余{daysWithout}平均{gap}',
  nextDayComparison: '在{factor}的次日（共{daysWith}），比其余{daysWithout}平均{gap}',
  weekComparison: '在那周平均为{average}分，比之前几周{gap}',
  habitComparison: '在{factor}的日子里平均{gap}',
  habitChange: '在那周完成了{days}，前一周是{daysBefore}',
  habitProgress: '在最近一周计划的{days}中完成了{doneCount}天',
  stableWeekday: '{weekday}（{days}平均{average}分）',
  bestDay: '{weekday}（{score}分，同期平均{average}分）',
  average: '在{days}里平均为{average}分（满分5分）',
};
