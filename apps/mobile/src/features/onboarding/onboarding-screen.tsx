import { MOOD_SCORES } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../database/settings';
import { useDatabase } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';

/** `children` are the optional settings, which belong to their own features. */
export function OnboardingScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const finishOnboarding = useAction(() => updateSettings(database, { onboardingDone: true }));
  return (
    <ScrollScreen footer={<Button label={t('onboarding.start')} onPress={finishOnboarding.run} />}>
      <Column gap="md" style={{ paddingVertical: spacing.lg }}>
        <Row gap="sm">
          {MOOD_SCORES.map((score) => (
            <MoodFace key={score} score={score} size={44} />
          ))}
        </Row>
        <Text role="heading" variant="title">
          {t('onboarding.title')}
        </Text>
        <Text color="textSecondary">{t('onboarding.subtitle')}</Text>
      </Column>
      {children}
    </ScrollScreen>
  );
}
