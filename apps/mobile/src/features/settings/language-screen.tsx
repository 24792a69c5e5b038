import { type Language, LANGUAGES } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../database/settings';
import { useDatabase, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { RadioRow } from '../../ui/list-row';
import { RadioGroup } from '../../ui/radio-group';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { LANGUAGE_NAMES } from './language-names';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const settings = useSettings();
  useScreenTitle(t('settings.language'));

  const selectLanguage = useAction(async (language: Language | null) => {
    await updateSettings(database, { language });
    navigation.goBack();
  });

  return (
    <ScrollScreen>
      <RadioGroup label={t('settings.language')}>
        <Section>
          {[null, ...LANGUAGES].map((language) => (
            <RadioRow
              key={language ?? 'device'}
              title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
              isSelected={settings.language === language}
              onPress={() => selectLanguage.run(language)}
            />
          ))}
        </Section>
      </RadioGroup>
    </ScrollScreen>
  );
}
