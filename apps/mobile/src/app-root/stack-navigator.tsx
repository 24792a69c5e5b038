import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChallengesScreen } from '../features/challenges/challenges-screen';
import { DeleteAllScreen } from '../features/data-transfer/delete-all-screen';
import { RestoreScreen } from '../features/data-transfer/restore-screen';
import { HabitDetailScreen } from '../features/habits/habit-detail-screen';
import { HabitFormScreen } from '../features/habits/habit-form-screen';
import { ImportScreen } from '../features/import/import-screen';
import { InsightHistoryScreen } from '../features/insight-feed/insight-history-screen';
import { CalendarScreen } from '../features/insights/calendar-screen';
import { DayDetailScreen } from '../features/insights/day-detail-screen';
import { PatternDetailScreen } from '../features/insights/pattern-detail-screen';
import { JournalEditorScreen } from '../features/journal/journal-editor-screen';
import { JournalListScreen } from '../features/journal/journal-list-screen';
import { MusicScreen } from '../features/music/music-screen';
import { PaywallScreen } from '../features/paywall/paywall-screen';
import { LanguageScreen } from '../features/settings/language-screen';
import { TagFormScreen } from '../features/tags/tag-form-screen';
import { TagListScreen } from '../features/tags/tag-list-screen';
import { YearInReviewScreen } from '../features/year-in-review/year-in-review-screen';
import { useSettings } from '../hooks/app-contexts';
import type { StackParamList } from '../navigation/routes';
import { Column } from '../ui/layout';
import { ToastOutlet } from '../ui/toast';
import { ComposedOnboardingScreen } from './composed-screens';
import { RetryBoundary } from './retry-boundary';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  const { t } = useTranslation();
  const { onboardingDone } = useSettings();
  const headerlessOptions = {
    headerShown: false,
    contentStyle: { paddingTop: useSafeAreaInsets().top },
  };
  return (
    <Stack.Navigator
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('app.back'),
      }}
      screenLayout={({ children }) => (
        <Column fill>
          <RetryBoundary>{children}</RetryBoundary>
          <ToastOutlet />
        </Column>
      )}
    >
      {onboardingDone ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} options={headerlessOptions} />
          <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
          <Stack.Screen name="JournalList" component={JournalListScreen} />
          <Stack.Screen name="TagList" component={TagListScreen} />
          <Stack.Screen name="TagForm" component={TagFormScreen} />
          <Stack.Screen name="Music" component={MusicScreen} />
          <Stack.Screen name="HabitForm" component={HabitFormScreen} />
          <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
          <Stack.Screen name="Challenges" component={ChallengesScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} />
          <Stack.Screen name="PatternDetail" component={PatternDetailScreen} />
          <Stack.Screen name="InsightHistory" component={InsightHistoryScreen} />
          <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
          <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ presentation: 'fullScreenModal' }}
          />
        </Stack.Group>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={ComposedOnboardingScreen}
          options={headerlessOptions}
        />
      )}
      {/* A change of navigationKey closes these screens when onboarding ends or restarts. */}
      <Stack.Group navigationKey={onboardingDone ? 'main' : 'onboarding'}>
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
