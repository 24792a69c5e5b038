import { FREE_HABIT_LIMIT, toLocalDate } from '@mood-habit-journal/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeEntitlement } from '../../database/entitlement';
import { useIsPaid } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { ListRow } from '../../ui/list-row';

const STATUS_ICONS = { free: Sprout, trial: BadgeCheck, pro: BadgeCheck, unconfirmed: CloudOff };

export function SubscriptionStatusRow(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPaid = useIsPaid();
  const entitlement = useQuery(observeEntitlement);
  if (!entitlement) {
    return null;
  }

  const { tier, expiresAt } = entitlement;
  // A paid tier without access means that the grace period ended with the store unreachable.
  const status = isPaid || tier === 'free' ? tier : 'unconfirmed';
  const date = expiresAt && formatter.formatDate(toLocalDate(new Date(expiresAt)), 'medium');
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      title={t(`paywall.status.${status}.title`)}
      description={t(`paywall.status.${status}.description`, {
        date,
        habitLimit: FREE_HABIT_LIMIT,
      })}
    />
  );
}
