import type { MoodEntry, MoodTag } from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listTagLabels } from '../../i18n/tag-label';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';

const HALO_ALPHA_HEX = '38';

interface CheckInSummaryProps {
  entry: MoodEntry;
  allTags: MoodTag[];
  onEdit: () => void;
}

export function CheckInSummary({ entry, allTags, onEdit }: CheckInSummaryProps): ReactNode {
  const { t } = useTranslation();
  const haloColor = useTheme().moodColors[entry.score].fill + HALO_ALPHA_HEX;
  const moodLabel = t(`mood.score.${entry.score}`);
  const tagLabels = listTagLabels(allTags, entry.tags, t);
  return (
    <Card
      aria-label={t('today.editCheckIn', { summary: [moodLabel, ...tagLabels].join(', ') })}
      onPress={onEdit}
    >
      <Row>
        <View style={[styles.halo, { backgroundColor: haloColor }]}>
          <MoodFace score={entry.score} size={52} />
        </View>
        <Column fill>
          <Row gap="xs">
            <Icon icon={Check} color="success" size={14} />
            <Text variant="caption" color="success">
              {t('today.saved')}
            </Text>
          </Row>
          <Text variant="headline">{moodLabel}</Text>
          {tagLabels.length > 0 && (
            <Text variant="callout" color="textSecondary" numberOfLines={2}>
              {tagLabels.join(' · ')}
            </Text>
          )}
        </Column>
        <Icon icon={Pencil} color="accent" size={20} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.sm, borderRadius: radius.full },
});
