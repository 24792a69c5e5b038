import { FREE_HABIT_LIMIT } from '@mood-habit-journal/domain';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { ProBadge } from '../../ui/pro-badge';
import { Section } from '../../ui/section';

/** Explains the free limit and opens the Paywall. */
export function HabitLimitNotice({ isExceeded }: { isExceeded: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footnoteKey = isExceeded ? 'habits.limit.exceeded' : 'habits.limit.reached';
  return (
    <Section footnote={t(footnoteKey, { limit: FREE_HABIT_LIMIT })}>
      <ButtonRow
        icon={InfinityIcon}
        title={t('habits.limit.title')}
        trailing={<ProBadge />}
        onPress={() => navigation.navigate('Paywall', { feature: 'habits' })}
      />
    </Section>
  );
}
