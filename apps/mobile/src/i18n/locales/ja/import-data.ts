import type { TranslationWithoutSingular } from '../../translation';

export const importData: TranslationWithoutSingular['importData'] = {
  title: '取り込み',
  continue: '次へ',
  reading: 'ファイルを読み込んでいます…',
  rejectedTitle: 'このファイルは取り込めません',
  restoreInstead: 'このバックアップから復元',
  instructions: {
    title: 'これまでの記録も一緒に',
    description:
      '以前のアプリでファイルを書き出し、ここで選んでください。追加する前に内容を確認できます。',
    daylio: 'バックアップ（.daylio）がおすすめです。CSVも使えます。',
    loop: '設定でCSVを書き出し、zipファイルのまま選んでください。',
    pixy: '設定でJSONまたはCSVを書き出してください。',
    privacy: 'ファイルは端末内で読み込まれ、アップロードされません。',
    chooseFile: 'ファイルを選ぶ',
  },
  moods: {
    title: '気分の割り当て',
    description:
      'ファイルには、これらの気分の名前しかありません。それぞれにいちばん近い表情を選んでください。',
    progress: '{{totalCount}}件中{{scoredCount}}件を選択済み',
    edit: '気分の割り当てを見直す',
  },
  preview: {
    title: '{{appName}}の記録',
    description: 'すでにある記録はそのまま残ります。',
    additions: '追加される記録',
    habitLimit:
      '習慣はすべて取り込まれます。無料プランでチェックできるのは上から{{limit}}個までです。',
    nothingNew: 'このファイルに新しい記録はありません。',
    action: '記録に追加する',
    progress: '取り込み中…',
  },
  omissions: {
    title: '取り込まれないもの',
    existingMoodDays: 'すでに記録がある日の気分',
    existingJournalDays: 'すでに日記がある日のメモ',
    futureDays: '未来の日付',
    unreadableEntries: '読み取れない記録',
    photos: '写真などの添付ファイル',
    goals: '目標（関連する活動は下で習慣にできます）',
    extraFields: 'スケール、睡眠、場所などの追加情報',
    amounts: '習慣に記録した数値（達成日は取り込まれます）',
  },
  activities: {
    title_other: '{{count}}件の活動',
    description:
      'タグとして取り込まれ、気分との関係がわかります。タップすると「気持ち」や「習慣」に変更できます。',
    habitHint: '毎日チェックする習慣になります。この活動をした日は達成として記録されます。',
    habit: '習慣',
    dayCount_other: '{{formattedCount}}日',
  },
  weekdays: {
    title: 'どの曜日にしますか？',
    description:
      'このアプリの習慣は、決まった曜日に繰り返します。よく実行していた曜日を選んであります。スキップした日や予定外の日は未達成になりません。',
    frequency_other: 'これまで：{{dayCount}}日に{{count}}回',
  },
  result: {
    title: '記録を取り込みました',
    additions: '追加された記録',
    openInsights: '自分の傾向を見る',
    openHabits: '習慣を見る',
  },
  error: {
    unknownFormat:
      'Daylio（バックアップ、CSV）、Loop Habit Tracker（zip）、Pixy（JSON、CSV）のファイルではありません。表計算ソフトで編集した場合は、見出し行を残してCSVで保存してください。',
    ownBackup: 'このアプリのバックアップです。取り込みの代わりに復元をご利用ください。',
    databaseFile: 'データベースのバックアップです。Loop Habit TrackerでCSVを書き出してください。',
    notUtf8:
      '文字コードがUTF-8ではありません。元のファイルを使うか、「CSV UTF-8」で保存し直してください。',
    tooLarge:
      'データが大きすぎます。写真入りのDaylioバックアップの場合は、DaylioでCSVを書き出してください。',
    damagedFile: 'ファイルが途中で切れているか、壊れています。元のアプリで書き出し直してください。',
    missingColumn: '「{{value}}」列がありません。元のアプリで書き出し直してください。',
    ambiguousDateOrder:
      '「{{value}}」のような日付は月と日を区別できません。元のファイルを使うか、日付を2025-12-31の形式にしてください。',
    unreadableDates:
      '「{{value}}」のような日付は読み取れません。書き出し直すか、日付を2025-12-31の形式にしてください。',
    noEntries: '読み取れる記録がありません。元のアプリで書き出す内容を確認してください。',
  },
};
