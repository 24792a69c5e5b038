import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HabitsScreen } from '../features/habits/habits-screen';
import type { TabParamList } from '../navigation/routes';
import { FittedLabel } from '../ui/fitted-label';
import { Icon } from '../ui/icon';
import { useTheme } from '../ui/theme';
import {
  ComposedInsightsScreen,
  ComposedSettingsScreen,
  ComposedTodayScreen,
} from './composed-screens';
import { RetryBoundary } from './retry-boundary';

const Tab = createBottomTabNavigator<TabParamList>();

// The default height clips the labels at a large font scale.
const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sun,
  Habits: ListChecks,
  Insights: ChartNoAxesColumn,
  Settings,
};

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <RetryBoundary>{children}</RetryBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`app.tabs.${route.name}`),
        // The default label on iOS appends untranslated English text.
        tabBarAccessibilityLabel: t(`app.tabs.${route.name}`),
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ color, children }) => (
          <FittedLabel style={[styles.label, { color }]}>{children}</FittedLabel>
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            color={focused ? 'accent' : 'textSecondary'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={ComposedTodayScreen} />
      <Tab.Screen name="Habits" component={HabitsScreen} />
      <Tab.Screen name="Insights" component={ComposedInsightsScreen} />
      <Tab.Screen name="Settings" component={ComposedSettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
});
