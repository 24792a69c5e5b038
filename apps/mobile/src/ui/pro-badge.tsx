import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';

/** The lock on a paid item. */
export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon={Lock} label={t('app.pro')} />;
}
