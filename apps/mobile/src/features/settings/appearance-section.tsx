import { THEME_PREFERENCES, type ThemePreference } from '@mood-habit-journal/domain';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { updateSettings } from '../../database/settings';
import { useDatabase, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useLanguage } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/theme-tokens';
import { LANGUAGE_NAMES } from './language-names';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const settings = useSettings();
  const selectTheme = useAction((theme: ThemePreference) => updateSettings(database, { theme }));
  return (
    <Section title={t('settings.appearance')}>
      <ButtonRow
        icon={Languages}
        title={t('settings.language')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <View style={{ padding: spacing.md }}>
        <SegmentedControl
          label={t('settings.themeLabel')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={settings.theme}
          onChange={selectTheme.run}
        />
      </View>
    </Section>
  );
}
