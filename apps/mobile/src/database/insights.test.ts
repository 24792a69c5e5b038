import { createTestDatabase } from '../../test/test-database';
import { fetchLatestInsights } from './insights';

describe('fetchLatestInsights', () => {
  it('returns the newest insights across the requested kinds', async () => {
    const insights = ['weekly', 'first', 'weekly', 'coaching'].map((kind, index) => ({
      id: `${kind}-${index}`,
      kind,
      createdAt: index,
    }));
    const { database } = await createTestDatabase({ insights });

    const latestInsights = await fetchLatestInsights(database, ['first', 'weekly'], 2);

    expect(latestInsights).toMatchObject([{ id: 'weekly-2' }, { id: 'first-1' }]);
  });
});
