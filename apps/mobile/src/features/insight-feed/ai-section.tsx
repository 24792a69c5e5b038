import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../database/settings';
import { useDatabase, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function AiSection(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const settings = useSettings();
  const saveAiEnabled = useAction((aiEnabled: boolean) => updateSettings(database, { aiEnabled }));
  return (
    <Section title={t('insightFeed.ai.sectionTitle')} footnote={t('insightFeed.ai.description')}>
      <SwitchRow
        icon={Sparkles}
        title={t('insightFeed.ai.title')}
        value={settings.aiEnabled}
        onValueChange={saveAiEnabled.run}
      />
    </Section>
  );
}
