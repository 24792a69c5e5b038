import type { TranslationWithoutSingular } from '../../translation';

export const importData: TranslationWithoutSingular['importData'] = {
  title: '导入',
  continue: '继续',
  reading: '正在读取文件…',
  rejectedTitle: '无法导入这个文件',
  restoreInstead: '恢复这个备份',
  instructions: {
    title: '把过往记录带过来',
    description: '先在原来的应用里导出文件，再到这里选择。添加之前可以先预览。',
    daylio: '推荐使用备份文件（.daylio），CSV 文件也可以。',
    loop: '在设置中导出为 CSV，zip 文件无需解压。',
    pixy: '在设置中导出为 JSON 或 CSV。',
    privacy: '文件只在你的手机上读取，不会上传。',
    chooseFile: '选择文件',
  },
  moods: {
    title: '匹配你的心情',
    description: '文件里只有这些心情的名称。请为每一种选择最接近的表情。',
    progress: '已匹配 {{scoredCount}}/{{totalCount}}',
    edit: '重新匹配心情',
  },
  preview: {
    title: '来自 {{appName}}',
    description: '已有的记录都会保持不变。',
    additions: '将添加',
    habitLimit: '所有习惯都会导入。免费版可为前 {{limit}} 个打卡。',
    nothingNew: '这个文件里没有可添加的新记录。',
    action: '添加到我的记录',
    progress: '正在导入…',
  },
  omissions: {
    title: '不会导入',
    existingMoodDays: '心情（当天已有心情记录）',
    existingJournalDays: '笔记（当天已有日记）',
    futureDays: '未来的日期',
    unreadableEntries: '无法读取的记录',
    photos: '照片等附件',
    goals: '目标（可在下方把相关活动设为习惯）',
    extraFields: '量表、睡眠、地点等附加信息',
    amounts: '计量习惯的数值（完成的日期会保留）',
  },
  activities: {
    title_other: '{{count}} 项活动',
    description: '它们会成为标签，帮你了解什么和心情有关。轻点可改为感受或习惯。',
    habitHint: '成为每天打卡的习惯。过去有这项活动的日子算作已完成。',
    habit: '习惯',
    dayCount_other: '{{formattedCount}} 天',
  },
  weekdays: {
    title: '安排在星期几？',
    description:
      '这里的习惯在每周固定的几天重复，已为你选好最常完成的几天。过去跳过或无需完成的日子不算未完成。',
    frequency_other: '此前：每 {{dayCount}} 天 {{count}} 次',
  },
  result: {
    title: '记录已导入',
    additions: '已添加',
    openInsights: '查看我的规律',
    openHabits: '查看我的习惯',
  },
  error: {
    unknownFormat:
      '这不是 Daylio 的备份或 CSV、Loop Habit Tracker 的 zip，也不是 Pixy 的 JSON 或 CSV。如果用表格软件编辑过，请保留标题行并另存为 CSV。',
    ownBackup: '这是本应用的备份，你可以直接恢复它。',
    databaseFile: '这是数据库备份。请在 Loop Habit Tracker 中改为导出 CSV。',
    notUtf8: '文件不是 UTF-8 编码。请使用原始导出文件，或另存为“CSV UTF-8”。',
    tooLarge: '文件数据量太大。如果是带照片的 Daylio 备份，请在 Daylio 中改为导出 CSV。',
    damagedFile: '文件不完整或已损坏。请在原来的应用中重新导出。',
    missingColumn: '缺少“{{value}}”列。请在原来的应用中重新导出。',
    ambiguousDateOrder:
      '无法分辨“{{value}}”这类日期的月和日。请使用原始导出文件，或把日期写成 2025-12-31 的格式。',
    unreadableDates: '无法识别“{{value}}”这类日期。请重新导出，或把日期写成 2025-12-31 的格式。',
    noEntries: '文件里没有可读取的记录。请在原来的应用中检查导出内容。',
  },
};
