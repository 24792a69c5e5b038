import { calculateSavingPercent, type SubscriptionPlan } from '@mood-habit-journal/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/language-provider';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RadioGroup } from '../../ui/radio-group';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

interface PlanPickerProps {
  plans: SubscriptionPlan[];
  selectedPlan: SubscriptionPlan;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <RadioGroup label={t('paywall.planLabel')} style={{ gap: spacing.sm }}>
      {plans.map((plan) => {
        const isSelected = plan.productId === selectedPlan.productId;
        const borderColor = isSelected ? colors.accent : colors.divider;
        const savingPercent = calculateSavingPercent(plan, plans);
        return (
          <Touchable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.option, { borderColor, backgroundColor: colors.surface }]}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'border'}
            />
            <Row fill gap="xs" style={styles.labels}>
              <Column style={styles.text}>
                <Text variant="callout" color="textSecondary">
                  {t(`paywall.plans.${plan.period}.name`)}
                </Text>
                <Text variant="headline">
                  {t(`paywall.plans.${plan.period}.price`, { price: plan.displayPrice })}
                </Text>
              </Column>
              {savingPercent !== null && (
                <Badge
                  label={t('paywall.saving', {
                    percent: formatter.formatNumber(savingPercent / 100, 'percent'),
                  })}
                />
              )}
            </Row>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
