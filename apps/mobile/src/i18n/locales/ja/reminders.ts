import type { TranslationWithoutSingular } from '../../translation';

export const reminders: TranslationWithoutSingular['reminders'] = {
  title: 'リマインダー',
  add: 'リマインダーを追加',
  edit: '{{time}}のリマインダー',
  remove: '{{time}}のリマインダーを削除',
  time: 'リマインダーの時刻',
  footnote: 'その日の気分と習慣をすべて記録すると、通知は届きません。',
  permissionMissing: 'このアプリの通知がオフのため、リマインダーが届きません。',
  allow: '通知をオンにする',
  permissionFailed: '端末の設定でこのアプリの通知をオンにしてください。',
  scheduleFailed: 'リマインダーを更新できませんでした。あとで自動的に再試行します。',
  notificationTitle: '今日の気分はどうですか？',
  notificationBody: '少しだけ、今日を振り返ってみませんか。',
};
