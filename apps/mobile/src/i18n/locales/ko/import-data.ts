import type { TranslationWithoutSingular } from '../../translation';

export const importData: TranslationWithoutSingular['importData'] = {
  title: '가져오기',
  continue: '계속',
  reading: '파일을 읽고 있어요…',
  rejectedTitle: '이 파일은 가져올 수 없어요',
  restoreInstead: '이 백업 복원하기',
  instructions: {
    title: '지난 기록도 함께',
    description:
      '쓰던 앱에서 파일을 내보낸 뒤 여기서 선택해 주세요. 추가하기 전에 미리 확인할 수 있어요.',
    daylio: '백업 파일(.daylio)이 가장 좋아요. CSV 파일도 괜찮아요.',
    loop: '설정에서 CSV로 내보낸 zip 파일을 그대로 선택해 주세요.',
    pixy: '설정에서 JSON이나 CSV로 내보내 주세요.',
    privacy: '파일은 휴대폰에서만 읽고 업로드하지 않아요.',
    chooseFile: '파일 선택',
  },
  moods: {
    title: '기분 연결하기',
    description: '파일에는 이 기분들의 이름만 있어요. 각각 가장 가까운 표정을 골라 주세요.',
    progress: '{{totalCount}}개 중 {{scoredCount}}개 선택',
    edit: '기분 연결 수정',
  },
  preview: {
    title: '{{appName}} 기록',
    description: '이미 있는 기록은 그대로 유지돼요.',
    additions: '추가할 기록',
    habitLimit: '습관은 모두 가져와요. 무료 플랜에서는 처음 {{limit}}개를 체크할 수 있어요.',
    nothingNew: '이 파일에는 새로 추가할 기록이 없어요.',
    action: '내 기록에 추가',
    progress: '가져오는 중…',
  },
  omissions: {
    title: '제외되는 항목',
    existingMoodDays: '이미 기분 기록이 있는 날의 기분',
    existingJournalDays: '이미 일기가 있는 날의 메모',
    futureDays: '미래 날짜',
    unreadableEntries: '읽을 수 없는 기록',
    photos: '사진 등 첨부 파일',
    goals: '목표(연결된 활동은 아래에서 습관으로 바꿀 수 있어요)',
    extraFields: '척도, 수면, 장소 등 추가 정보',
    amounts: '수치로 기록한 습관의 값(완료한 날은 가져와요)',
  },
  activities: {
    title_other: '활동 {{count}}개',
    description:
      '활동은 태그로 추가돼서 기분과 어떤 관련이 있는지 볼 수 있어요. 감정이나 습관으로 바꾸려면 눌러 주세요.',
    habitHint: '매일 체크하는 습관이 돼요. 이 활동을 한 날은 완료로 표시돼요.',
    habit: '습관',
    dayCount_other: '{{formattedCount}}일',
  },
  weekdays: {
    title: '어느 요일에 할까요?',
    description:
      '이 앱의 습관은 정해진 요일에 반복돼요. 가장 자주 한 요일을 골라 두었어요. 건너뛰었거나 할 필요가 없던 날은 놓친 날로 세지 않아요.',
    frequency_other: '지금까지: {{dayCount}}일에 {{count}}번',
  },
  result: {
    title: '기록을 가져왔어요',
    additions: '추가된 기록',
    openInsights: '내 패턴 보기',
    openHabits: '내 습관 보기',
  },
  error: {
    unknownFormat:
      'Daylio 백업이나 CSV, Loop Habit Tracker zip, Pixy JSON이나 CSV 파일이 아니에요. 스프레드시트에서 수정했다면 머리글 행을 포함해 CSV로 저장해 주세요.',
    ownBackup: '이 앱의 백업 파일이에요. 가져오기 대신 복원을 이용해 주세요.',
    databaseFile: '데이터베이스 백업 파일이에요. Loop Habit Tracker에서 CSV로 내보내 주세요.',
    notUtf8:
      'UTF-8로 저장된 파일이 아니에요. 원본 파일을 쓰거나 ‘CSV UTF-8’ 형식으로 다시 저장해 주세요.',
    tooLarge: '데이터가 너무 많아요. 사진이 든 Daylio 백업이라면 Daylio에서 CSV로 내보내 주세요.',
    damagedFile: '파일이 불완전하거나 손상됐어요. 쓰던 앱에서 다시 내보내 주세요.',
    missingColumn: '‘{{value}}’ 열이 없어요. 쓰던 앱에서 다시 내보내 주세요.',
    ambiguousDateOrder:
      '‘{{value}}’ 같은 날짜는 월과 일을 구분할 수 없어요. 원본 파일을 쓰거나 날짜를 2025-12-31 형식으로 바꿔 주세요.',
    unreadableDates:
      '‘{{value}}’ 같은 날짜는 읽을 수 없어요. 다시 내보내거나 날짜를 2025-12-31 형식으로 바꿔 주세요.',
    noEntries: '읽을 수 있는 기록이 없어요. 쓰던 앱에서 내보낸 내용을 확인해 주세요.',
  },
};
