import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../database/settings';
import { useDatabase } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { SunriseIllustration } from '../../ui/sunrise-illustration';
import { Text } from '../../ui/text';

/** `children` are the optional settings, which belong to their own features. */
export function OnboardingScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const finishOnboarding = useAction(() => updateSettings(database, { onboardingDone: true }));
  return (
    <ScrollScreen footer={<Button label={t('onboarding.start')} onPress={finishOnboarding.run} />}>
      <SunriseIllustration />
      <Column gap="xl">
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t('onboarding.title')}
          </Text>
          <Text color="textSecondary">{t('onboarding.subtitle')}</Text>
        </Column>
        {children}
      </Column>
    </ScrollScreen>
  );
}
