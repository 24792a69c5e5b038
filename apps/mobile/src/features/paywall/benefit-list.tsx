import { FREE_HABIT_LIMIT } from '@mood-habit-journal/domain';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Compass from 'lucide-react-native/icons/compass';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';

const BENEFITS = [
  { feature: 'weekly', icon: CalendarRange },
  { feature: 'coaching', icon: Compass },
  { feature: 'habits', icon: InfinityIcon },
  { feature: 'report', icon: FileText },
  { feature: 'ads', icon: MegaphoneOff },
] as const;

interface BenefitListProps {
  /** The locked feature that opened the Paywall. It is listed first and highlighted. */
  requestedFeature?: (typeof BENEFITS)[number]['feature'];
}

export function BenefitList({ requestedFeature }: BenefitListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const benefits = [
    ...BENEFITS.filter(({ feature }) => feature === requestedFeature),
    ...BENEFITS.filter(({ feature }) => feature !== requestedFeature),
  ];
  return (
    <Column gap="md">
      {benefits.map(({ feature, icon }) => {
        const isRequested = feature === requestedFeature;
        const backgroundColor = isRequested ? colors.accent : colors.accentMuted;
        return (
          <Row key={feature} accessible>
            <View style={[styles.badge, { backgroundColor }]}>
              <Icon icon={icon} color={isRequested ? 'onAccent' : 'accent'} />
            </View>
            <Column fill>
              <Text variant="headline">{t(`paywall.benefits.${feature}.title`)}</Text>
              <Text variant="callout" color="textSecondary">
                {t(`paywall.benefits.${feature}.description`, { habitLimit: FREE_HABIT_LIMIT })}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.sm, borderRadius: radius.md },
});
