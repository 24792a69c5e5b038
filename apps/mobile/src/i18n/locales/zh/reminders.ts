import type { TranslationWithoutSingular } from '../../translation';

export const reminders: TranslationWithoutSingular['reminders'] = {
  title: '提醒',
  add: '添加每日提醒',
  edit: '{{time}} 的提醒',
  remove: '移除 {{time}} 的提醒',
  time: '提醒时间',
  footnote: '记录心情并完成当天的习惯后，就不会再提醒你。',
  permissionMissing: '此应用的通知已关闭，你将收不到提醒。',
  allow: '开启通知',
  permissionFailed: '请在手机设置中开启此应用的通知。',
  scheduleFailed: '无法更新提醒，稍后会自动重试。',
  notificationTitle: '今天心情怎么样？',
  notificationBody: '花一点时间，记录你的一天。',
};
