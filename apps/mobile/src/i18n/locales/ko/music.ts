import type { TranslationWithoutSingular } from '../../translation';

export const music: TranslationWithoutSingular['music'] = {
  title: '음악',
  todayMood: '오늘의 기분: {{mood}}',
  name: {
    '1': '따뜻한 위로',
    '2': '잔잔한 응원',
    '3': '집중',
    '4': '기분 좋은 리듬',
    '5': '신나는 축하',
  },
  description: {
    '1': '곁을 지켜 주는 부드러운 노래예요.',
    '2': '작은 햇살을 담은 편안한 노래예요.',
    '3': '차분한 하루에 어울리는 음악이에요.',
    '4': '좋은 하루에 어울리는 따뜻한 노래예요.',
    '5': '볼륨을 높여 보세요. 오늘은 그럴 만한 날이에요.',
  },
  open: 'Spotify에서 열기',
  privacyNote: '플레이리스트 검색이 열려요. Spotify에는 검색어만 전달돼요.',
  openFailed: 'Spotify를 열지 못했어요. Spotify나 브라우저가 설치되어 있는지 확인해 주세요.',
  emptyTitle: '오늘 기분은 어때요?',
  emptyMessage: '기분을 기록하면 어울리는 음악을 추천해 드려요.',
  checkIn: '기분 기록하기',
};
