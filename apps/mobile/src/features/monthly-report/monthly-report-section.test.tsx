import { buildJournalEntry, buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen } from '@testing-library/react-native';
import { BACKUP_V1_DATA } from '../../../test/backup-fixture';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const records = {
  moodEntries: buildMoodEntries('2026-12-01', [3, 4]),
  journalEntries: [buildJournalEntry({ date: '2026-12-01', body: 'MARKER', prompt: 'MARKER' })],
  insights: BACKUP_V1_DATA.insights,
};

async function requestReport(options: RenderAppOptions) {
  const { documentService } = await renderApp({ records, ...options });
  await pressButton('Settings');
  await pressButton(/A PDF of December 2026/);
  return documentService.sharedPdfs[0];
}

describe('the monthly report', () => {
  it('is named after the previous month', async () => {
    const pdf = await requestReport({ isPaid: true });

    expect(pdf?.name).toBe('mood-journal-report-2026-12.pdf');
  });

  it.each(['Mood logged on 2 of 31 days', 'Tuesday was your best day.'])(
    'contains "%s"',
    async (expectedText) => {
      const pdf = await requestReport({ isPaid: true });

      expect(pdf?.html).toContain(expectedText);
    },
  );

  it('contains no journal text', async () => {
    const pdf = await requestReport({ isPaid: true });

    expect(pdf?.html).not.toContain('MARKER');
  });

  it('states the date of the next report if the month has no check-in', async () => {
    await renderApp({ isPaid: true });

    await pressButton('Settings');

    expect(
      screen.getByText('No check-ins in December 2026. The next report will be ready on Feb 1.'),
    ).toBeVisible();
  });

  it('opens the Paywall for a free user', async () => {
    const pdf = await requestReport({ isPaid: false });

    expect(pdf).toBeUndefined();
    expect(await screen.findByText('Get more with Pro')).toBeOnTheScreen();
  });

  it('shows an error if printing fails', async () => {
    await requestReport({
      isPaid: true,
      configureServices: ({ documentService }) => {
        documentService.shareError = new Error('ENOSPC');
      },
    });

    expect(screen.getByText(/The file couldn’t be created/)).toBeOnTheScreen();
  });
});
