import type { TranslationWithoutSingular } from '../../translation';

export const dataTransfer: TranslationWithoutSingular['dataTransfer'] = {
  sectionTitle: '내 데이터',
  footnote:
    '백업과 내보낸 파일에는 모든 기록이 암호화되지 않은 채 담겨요. 나만 볼 수 있는 곳에 보관해 주세요.',
  onboardingTitle: '이전 기록이 있나요?',
  import: '다른 앱에서 가져오기',
  importDescription: 'Daylio, Loop, Pixy',
  exportCsv: 'CSV로 내보내기',
  exportCsvDescription: '스프레드시트용',
  exportJson: 'JSON으로 내보내기',
  fileFailed: '파일을 만들지 못했어요. 휴대폰의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  backup: {
    create: '백업 만들기',
    lastCreated: '마지막 파일 생성: {{date}}',
    neverCreated: '이 휴대폰에서 만든 백업이 아직 없어요',
  },
  reminder: {
    title: '백업해 둘까요?',
    message:
      '백업 없이 한 달 이상의 기록이 쌓였어요. 백업 파일이 있으면 휴대폰을 잃어버려도 기록을 지킬 수 있어요.',
    dismiss: '나중에',
  },
  restore: {
    title: '복원',
    row: '백업에서 복원',
    replace: {
      question: '모든 데이터를 덮어쓸까요?',
      consequence:
        '이 휴대폰의 기록을 모두 백업 내용으로 덮어써요. 기록을 수정하기 전까지는 되돌릴 수 있어요.',
      action: '모든 데이터 덮어쓰기',
    },
    fresh: {
      question: '이 백업을 복원할까요?',
      consequence: '이 휴대폰에는 아직 기록이 없어서 사라지는 내용은 없어요.',
      action: '백업 복원하기',
    },
    healthNotice:
      'Apple 건강 접근 권한은 백업에 포함되지 않아요. 걸음 수와 수면을 계속 가져오려면 복원 후 설정에서 연결해 주세요.',
    progress: '복원 중…',
    done: '백업을 복원했어요',
    writeFailed:
      '완료하지 못했어요. 바뀐 내용은 없어요. 휴대폰의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
    rejectedTitle: '이 파일은 복원할 수 없어요',
    otherAppTitle: '다른 앱의 파일이에요',
    nothingChanged: '바뀐 내용은 없어요.',
    chooseAnother: '다른 파일 선택',
    importInstead: '이 파일 가져오기',
  },
  summary: {
    inFile: '백업에 담긴 기록',
    toReplace: '이 휴대폰에서 지워질 기록',
    onPhone: '지금 이 휴대폰의 기록',
    dateRange: '{{start}} ~ {{end}}',
    moodEntryCount: '기분 기록',
    journalEntryCount: '일기',
    habitCount: '습관',
    doneLogCount: '습관 실천 횟수',
  },
  undo: {
    action: '복원 되돌리기',
    availability: '기록을 수정하기 전까지 가능해요',
    hint: '기록을 수정하기 전까지는 이 화면이나 설정에서 되돌릴 수 있어요.',
    question: '복원을 되돌릴까요?',
    consequence: '기록이 복원하기 전 상태로 돌아가요.',
    done: '이전 데이터로 되돌렸어요.',
  },
  failure: {
    unreadable: '파일을 읽지 못했어요. 클라우드에 있다면 먼저 휴대폰에 내려받아 주세요.',
    tooLarge: '백업 한도인 {{limit}}MB보다 커요. 올바른 파일인지 확인해 주세요.',
    notUtf8:
      '다른 문자 인코딩으로 저장된 파일이에요. 원본 백업을 쓰거나 UTF-8로 다시 저장해 주세요.',
    notJson:
      '읽을 수 있는 JSON 파일이 아니에요. 이름이 ‘mood-journal-backup’으로 시작하는 파일을 찾아보세요.',
    truncated:
      '파일 끝부분이 잘려 있어요. 다운로드가 중단됐을 수 있으니 백업을 휴대폰에 다시 복사해 주세요.',
    otherApp: '백업은 아니지만 가져올 수 있어요. 가져오면 파일의 기록이 내 기록에 더해져요.',
    notBackup:
      '이 앱의 백업이 아니에요. 이름이 ‘mood-journal-backup’으로 시작하는 파일을 찾아보세요.',
    newerVersion: '더 높은 버전의 앱에서 만든 백업이에요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
    invalidTable: '‘{{table}}’ 테이블이 없거나 손상됐어요.',
    invalidRecord: '‘{{table}}’ 테이블의 {{row}}번째 행에 빠졌거나 잘못된 값이 있어요.',
    duplicateId: '‘{{table}}’ 테이블의 {{row}}번째 행에서 ID가 중복돼요.',
    duplicateDate: '‘{{table}}’ 테이블의 {{row}}번째 행에서 날짜({{date}})가 중복돼요.',
    orphanLog: '‘{{table}}’ 테이블의 {{row}}번째 행이 파일에 없는 습관의 기록이에요.',
  },
  deleteAll: {
    title: '모든 데이터 삭제',
    warning: '되돌릴 수 없어요',
    consequence:
      '기분 기록, 일기, 습관, 인사이트, 설정이 이 휴대폰에서 모두 지워져요. 따로 저장해 둔 백업 파일은 그대로 남아요.',
    subscription: 'Pro 구독은 해지되지 않아요.',
    backUpFirst: '먼저 백업 만들기',
    fieldLabel: '확인을 위해 {{word}}를 입력해 주세요',
    action: '모두 삭제',
    done: '모든 데이터를 삭제했어요.',
    failed: '일부를 삭제하지 못했어요. 휴대폰의 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  },
};
