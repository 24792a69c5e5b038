import { type MoodTag, TAG_KINDS } from '@mood-habit-journal/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getTagLabel } from '../../i18n/tag-label';
import { useAppNavigation } from '../../navigation/routes';
import { Chip, ChipGroup } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme-tokens';
import { EdgeFade } from './edge-fade';

const COLLAPSED_TAG_COUNT = 8;

interface TagPickerProps {
  /** Most used first. */
  allTags: MoodTag[];
  selectedKeys: string[];
  onChange: (selectedKeys: string[]) => void;
  onLeaveForTagScreen: () => void;
}

export function TagPicker({
  allTags,
  selectedKeys,
  onChange,
  onLeaveForTagScreen,
}: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const isSelected = (tag: MoodTag): boolean => selectedKeys.includes(tag.key);
  const offeredTags = allTags.filter((tag) => !tag.hidden || isSelected(tag));

  function toggleTag(tag: MoodTag): void {
    onChange(
      isSelected(tag) ? selectedKeys.filter((key) => key !== tag.key) : [...selectedKeys, tag.key],
    );
  }

  function openTagScreen(name: 'TagForm' | 'TagList'): void {
    onLeaveForTagScreen();
    navigation.navigate(name);
  }

  function renderChip(tag: MoodTag): ReactNode {
    return (
      <Chip
        key={tag.key}
        role="checkbox"
        label={getTagLabel(tag, t)}
        isSelected={isSelected(tag)}
        onPress={() => toggleTag(tag)}
      />
    );
  }

  if (!isExpanded) {
    return (
      <Row style={styles.collapsedRow}>
        <Column fill>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.collapsedChips}
          >
            {offeredTags
              .filter((tag, index) => index < COLLAPSED_TAG_COUNT || isSelected(tag))
              .map(renderChip)}
          </ScrollView>
          <EdgeFade />
        </Column>
        <IconButton
          icon={ChevronDown}
          label={t('today.allTags')}
          onPress={() => setIsExpanded(true)}
        />
      </Row>
    );
  }

  return (
    <Column gap="xs">
      {TAG_KINDS.map((kind, index) => (
        <Column key={kind}>
          <Row style={styles.heading}>
            <Text role="heading" variant="caption" color="textSecondary">
              {t(`tags.kind.${kind}`)}
            </Text>
            {index === 0 && (
              <IconButton
                icon={ChevronUp}
                label={t('today.fewerTags')}
                onPress={() => setIsExpanded(false)}
              />
            )}
          </Row>
          <ChipGroup>{offeredTags.filter((tag) => tag.kind === kind).map(renderChip)}</ChipGroup>
        </Column>
      ))}
      <ChipGroup>
        <Chip
          role="button"
          icon={Plus}
          label={t('tags.newTag')}
          onPress={() => openTagScreen('TagForm')}
        />
        <Chip
          role="button"
          icon={Pencil}
          label={t('tags.manageTags')}
          onPress={() => openTagScreen('TagList')}
        />
      </ChipGroup>
    </Column>
  );
}

// The negative margins align the chevron, not its touch target, with the card's content.
const styles = StyleSheet.create({
  collapsedRow: { gap: 0, marginRight: -spacing.md },
  collapsedChips: { gap: spacing.sm, paddingRight: spacing.xxl },
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'space-between', marginRight: -spacing.md },
});
