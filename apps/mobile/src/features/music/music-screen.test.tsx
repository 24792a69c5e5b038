import { buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { renderApp, TODAY } from '../../../test/render-app';
import { pressButton, pressControl } from '../../../test/user-actions';

async function renderMusic(moodDate = TODAY) {
  const app = await renderApp({
    records: { moodEntries: [buildMoodEntry({ date: moodDate, score: 4 })] },
  });
  await pressButton('Music for your mood');
  return app;
}

it('opens the search in the Spotify app when the suggestion is tapped', async () => {
  const { linkOpener } = await renderMusic();
  linkOpener.supportedSchemes = ['spotify', 'https'];

  await pressButton('Good vibes');

  expect(linkOpener.openedUrls).toEqual(['spotify:search:good%20vibes']);
});

it('opens the web search if the Spotify app is not installed', async () => {
  const { linkOpener } = await renderMusic();

  await pressButton('Open in Spotify');

  expect(linkOpener.openedUrls).toEqual(['https://open.spotify.com/search/good%20vibes']);
});

it('shows an error if no app handles either URL', async () => {
  const { linkOpener } = await renderMusic();
  linkOpener.supportedSchemes = [];

  await pressButton('Open in Spotify');

  expect(screen.getByRole('alert')).toHaveTextContent(/Spotify couldn’t be opened/);
});

it('leads to the check-in if today has no mood', async () => {
  await renderMusic('2027-01-05');

  await pressButton('Check in');

  expect(screen.getByRole('radio', { name: 'Good' })).toBeVisible();
});

it("leads to today's check-in if an earlier day was selected", async () => {
  await renderApp();
  await pressButton('Previous day');
  await pressButton('Music for your mood');

  await pressButton('Check in');

  expect(screen.getByRole('heading', { name: 'How are you today?' })).toBeVisible();
});

it('uses a face that was chosen without pressing Save', async () => {
  await renderApp();

  await pressControl('radio', 'Very low');
  await pressButton('Music for your mood');

  expect(screen.getByText('Comforting')).toBeVisible();
});
