import type { Database } from '../../database/database';
import type { Locale } from '../../i18n/locale';
import type { Services } from '../../services/services';

/** What the background tasks read from the React tree. */
export interface SyncContext {
  database: Database;
  services: Pick<Services, 'clock' | 'idGenerator' | 'insightClient' | 'networkMonitor'>;
  locale: Locale;
  isPaid: boolean;
}
