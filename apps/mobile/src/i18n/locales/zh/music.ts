import type { TranslationWithoutSingular } from '../../translation';

export const music: TranslationWithoutSingular['music'] = {
  title: '音乐',
  todayMood: '今天的心情：{{mood}}',
  name: {
    '1': '温柔抚慰',
    '2': '轻轻打气',
    '3': '专注',
    '4': '好心情',
    '5': '尽情庆祝',
  },
  description: {
    '1': '让柔和的歌陪着你。',
    '2': '带着一点阳光的轻松旋律。',
    '3': '平稳的旋律，配平稳的一天。',
    '4': '温暖的曲调，配美好的一天。',
    '5': '调高音量吧，今天值得庆祝。',
  },
  open: '在 Spotify 中打开',
  privacyNote: '将打开歌单搜索，Spotify 只会收到搜索词。',
  openFailed: '无法打开 Spotify。请确认已安装 Spotify 或浏览器。',
  emptyTitle: '今天心情怎么样？',
  emptyMessage: '记录心情后，就能获得合适的音乐推荐。',
  checkIn: '记录心情',
};
