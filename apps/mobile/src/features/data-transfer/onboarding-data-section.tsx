import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { ImportRow } from './import-row';
import { RestoreRow } from './restore-row';

export function OnboardingDataSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('dataTransfer.onboardingTitle')}>
      <RestoreRow />
      <ImportRow />
    </Section>
  );
}
