import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeMoodTags } from '../../database/mood-tags';
import { useQuery } from '../../hooks/use-query';
import { getTagLabel } from '../../i18n/tag-label';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { TagForm } from './tag-form';

export function TagFormScreen({ route }: ScreenProps<'TagForm'>): ReactNode {
  const tagKey = route.params?.tagKey;
  const { t } = useTranslation();
  const tags = useQuery(observeMoodTags);
  useScreenTitle(t(tagKey ? 'tags.editTag' : 'tags.newTag'));
  if (!tags) {
    return <LoadingState />;
  }
  return (
    <TagForm
      editedTag={tags.find((tag) => tag.key === tagKey)}
      otherLabels={tags.filter((tag) => tag.key !== tagKey).map((tag) => getTagLabel(tag, t))}
    />
  );
}
