import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeMoodTags } from '../../database/mood-tags';
import { useQuery } from '../../hooks/use-query';
import { useLanguage } from '../../i18n/language-provider';
import { getTagLabel } from '../../i18n/tag-label';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/list-row';
import { LoadingState } from '../../ui/loading-state';
import { ListScreen } from '../../ui/screen';
import { Section } from '../../ui/section';

export function TagListScreen({ navigation }: ScreenProps<'TagList'>): ReactNode {
  const { t } = useTranslation();
  const collator = new Intl.Collator(useLanguage());
  const tags = useQuery(observeMoodTags);
  useScreenTitle(t('tags.title'));
  if (!tags) {
    return <LoadingState />;
  }

  const labeledTags = tags
    .map((tag) => ({ ...tag, label: getTagLabel(tag, t) }))
    .sort((a, b) => collator.compare(a.label, b.label));
  return (
    <ListScreen
      data={labeledTags}
      ListHeaderComponent={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('tags.newTag')}
          onPress={() => navigation.navigate('TagForm')}
        />
      }
      renderItem={({ item: tag }) => (
        <Section>
          <ButtonRow
            title={tag.label}
            description={t(tag.hidden ? 'tags.hidden' : `tags.kind.${tag.kind}`)}
            onPress={() => navigation.navigate('TagForm', { tagKey: tag.key })}
          />
        </Section>
      )}
    />
  );
}
