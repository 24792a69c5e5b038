import type { TranslationWithoutSingular } from '../../translation';

export const challenges: TranslationWithoutSingular['challenges'] = {
  title: '挑战',
  summary: '五个小目标，按你的节奏来',
  activeCount: '{{activeCount}} 项进行中',
  introduction: '从开始当天起，进度会自动计算。',
  name: {
    mood_streak: '坚持一周',
    journal_days: '亲爱的日记',
    all_habits: '全部达成',
    mood_total: '了解自己',
    sleep_days: '睡个好觉',
  },
  goal: {
    mood_streak: '连续 {{target}} 天记录心情',
    journal_days: '写 {{target}} 天日记',
    all_habits: '累计 {{target}} 天完成所有习惯',
    mood_total: '累计 {{target}} 天记录心情',
    sleep_days: '累计 {{target}} 晚睡满 7 小时',
  },
  progress: '已完成 {{progress}} 天，共 {{target}} 天',
  startedOn: '{{date}}开始',
  completed: '已完成',
  start: '开始',
  restart: '重新开始',
  abandon: '放弃',
  actionLabel: '{{action}}：{{name}}',
  abandonTitle: '要放弃这个挑战吗？',
  abandonMessage: '你随时可以从头再来。',
  keepGoing: '继续挑战',
  celebration: '太棒了！你完成了“{{name}}”挑战。',
  note: {
    needsSleepData: '需要 Apple 健康中的睡眠数据，可在设置中连接。',
    noSleepData: '需要睡眠数据。Apple 健康中没有近期的睡眠记录，或未开启睡眠访问权限。',
    healthUnavailable: '需要睡眠数据，但应用无法在此设备上读取。',
    needsHabit: '添加习惯后才会开始计算天数。',
  },
};
