import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeActiveChallenges } from '../../database/challenges';
import { useFocusedQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';

export function ChallengesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeCount = useFocusedQuery(observeActiveChallenges)?.length;

  return (
    <ButtonRow
      icon={Trophy}
      title={t('challenges.title')}
      description={
        activeCount ? t('challenges.activeCount', { activeCount }) : t('challenges.summary')
      }
      onPress={() => navigation.navigate('Challenges')}
    />
  );
}
