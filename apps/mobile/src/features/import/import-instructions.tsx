import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadingBlock } from '../../ui/heading-block';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ChooseFileButton } from './choose-file-button';
import { SOURCE_APPS } from './source-apps';

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen footer={<ChooseFileButton label={t('importData.instructions.chooseFile')} />}>
      <HeadingBlock
        title={t('importData.instructions.title')}
        description={t('importData.instructions.description')}
      />
      <Section footnote={t('importData.instructions.privacy')}>
        {SOURCE_APPS.map(({ key, name, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={name}
            description={t(`importData.instructions.${key}`)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
