import type { TranslationWithoutSingular } from '../../translation';

export const dataTransfer: TranslationWithoutSingular['dataTransfer'] = {
  sectionTitle: 'データ',
  footnote:
    'バックアップや書き出したファイルには、すべての記録が暗号化されずに含まれます。自分だけが見られる場所に保管してください。',
  onboardingTitle: 'これまでの記録はありますか？',
  import: 'ほかのアプリから取り込む',
  importDescription: 'Daylio、Loop、Pixy',
  exportCsv: 'CSVで書き出す',
  exportCsvDescription: '表計算ソフト向け',
  exportJson: 'JSONで書き出す',
  fileFailed: 'ファイルを作成できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  backup: {
    create: 'バックアップを作成',
    lastCreated: '前回のファイル作成：{{date}}',
    neverCreated: 'この端末ではまだ作成していません',
  },
  reminder: {
    title: 'バックアップしませんか？',
    message:
      'バックアップしていない記録が1か月分以上あります。バックアップファイルがあれば、端末をなくしても記録を守れます。',
    dismiss: 'あとで',
  },
  restore: {
    title: '復元',
    row: 'バックアップから復元',
    replace: {
      question: 'すべてのデータを置き換えますか？',
      consequence:
        'この端末の記録はすべて、バックアップの内容に置き換わります。次に記録を変更するまでは元に戻せます。',
      action: 'すべて置き換える',
    },
    fresh: {
      question: 'このバックアップから復元しますか？',
      consequence: 'この端末にはまだ記録がないため、失われるものはありません。',
      action: '復元する',
    },
    healthNotice:
      'Appleヘルスケアへのアクセス許可はバックアップに含まれません。歩数と睡眠を引き続き取り込むには、復元後に設定から連携してください。',
    progress: '復元中…',
    done: 'バックアップから復元しました',
    writeFailed:
      '完了できませんでした。データは変更されていません。端末の空き容量を確認して、もう一度お試しください。',
    rejectedTitle: 'このファイルは復元できません',
    otherAppTitle: 'ほかのアプリのファイルです',
    nothingChanged: 'データは変更されていません。',
    chooseAnother: '別のファイルを選ぶ',
    importInstead: 'このファイルを取り込む',
  },
  summary: {
    inFile: 'バックアップの内容',
    toReplace: 'この端末で置き換えられる記録',
    onPhone: 'この端末の現在の記録',
    dateRange: '{{start}}〜{{end}}',
    moodEntryCount: '気分の記録',
    journalEntryCount: '日記',
    habitCount: '習慣',
    doneLogCount: '習慣の達成回数',
  },
  undo: {
    action: '復元を取り消す',
    availability: '次に記録を変更するまで使えます',
    hint: '次に記録を変更するまでは、この画面か設定から元に戻せます。',
    question: '復元を取り消しますか？',
    consequence: '記録が復元前の状態に戻ります。',
    done: '以前のデータに戻しました。',
  },
  failure: {
    unreadable:
      'ファイルを読み込めませんでした。クラウド上にある場合は、先に端末へダウンロードしてください。',
    tooLarge:
      'バックアップの上限である{{limit}}MBを超えています。正しいファイルか確認してください。',
    notUtf8:
      '別の文字コードで保存されています。元のバックアップを使うか、UTF-8で保存し直してください。',
    notJson:
      '読み取れるJSONファイルではありません。名前が「mood-journal-backup」で始まるファイルを探してください。',
    truncated:
      'ファイルが途中で切れています。ダウンロードが中断された可能性があります。もう一度端末にコピーしてください。',
    otherApp: 'バックアップではありませんが、取り込めます。取り込むと、今の記録に追加されます。',
    notBackup:
      'このアプリのバックアップではありません。名前が「mood-journal-backup」で始まるファイルを探してください。',
    newerVersion:
      '新しいバージョンのアプリで作成されています。アプリを更新してから、もう一度お試しください。',
    invalidTable: 'テーブル「{{table}}」がないか、壊れています。',
    invalidRecord: 'テーブル「{{table}}」の{{row}}行目で、値が欠けているか、正しくありません。',
    duplicateId: 'テーブル「{{table}}」の{{row}}行目のIDが、前の行と重複しています。',
    duplicateDate: 'テーブル「{{table}}」の{{row}}行目で、日付（{{date}}）が重複しています。',
    orphanLog: 'テーブル「{{table}}」の{{row}}行目は、ファイルにない習慣の記録です。',
  },
  deleteAll: {
    title: 'すべてのデータを削除',
    warning: 'この操作は元に戻せません',
    consequence:
      '気分の記録、日記、習慣、気づき、設定がこの端末からすべて消去されます。ほかの場所に保存したバックアップファイルは残ります。',
    subscription: 'Proのサブスクリプションは解約されません。',
    backUpFirst: '先にバックアップを作成',
    fieldLabel: '確認のため「{{word}}」と入力してください',
    action: 'すべて削除',
    done: 'すべてのデータを削除しました。',
    failed: '削除を完了できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  },
};
