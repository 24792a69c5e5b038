import type { MoodScore } from '../mood';

const QUERY_BY_SCORE: Record<MoodScore, string> = {
  1: 'comforting',
  2: 'gentle uplifting',
  3: 'focus',
  4: 'good vibes',
  5: 'celebration',
};

/** Returns the Spotify search for `score`. `webUrl` is the fallback if no app handles `appUrl`. */
export function getPlaylistSearchUrls(score: MoodScore): { appUrl: string; webUrl: string } {
  const query = encodeURIComponent(QUERY_BY_SCORE[score]);
  return { appUrl: `spotify:search:${query}`, webUrl: `https://open.spotify.com/search/${query}` };
}
