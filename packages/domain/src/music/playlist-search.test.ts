import { expect, it } from 'vitest';
import { getPlaylistSearchUrls } from './playlist-search';

it.each([
  [1, 'comforting'],
  [2, 'gentle%20uplifting'],
  [3, 'focus'],
  [4, 'good%20vibes'],
  [5, 'celebration'],
] as const)('maps score %i to the query %s', (score, query) => {
  expect(getPlaylistSearchUrls(score)).toEqual({
    appUrl: `spotify:search:${query}`,
    webUrl: `https://open.spotify.com/search/${query}`,
  });
});
