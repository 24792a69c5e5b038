import type { DateRange, HabitInput, LocalDate } from '@mood-habit-journal/domain';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PickedDocument } from '../services/document-service';

export type TabParamList = {
  Today: { date?: LocalDate } | undefined;
  Habits: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JournalEditor: { date: LocalDate };
  JournalList: undefined;
  TagList: undefined;
  TagForm: { tagKey: string } | undefined;
  Music: undefined;
  HabitForm: { habitId?: string; initialInput?: HabitInput } | undefined;
  HabitDetail: { habitId: string };
  Challenges: undefined;
  Calendar: undefined;
  DayDetail: { date: LocalDate };
  PatternDetail: { factorId: string; range: DateRange };
  InsightHistory: undefined;
  YearInReview: undefined;
  Language: undefined;
  Import: { document: PickedDocument } | undefined;
  Restore: { document: PickedDocument };
  DeleteAll: undefined;
  Paywall: { feature: 'habits' | 'weekly' | 'coaching' | 'report' | 'ads' } | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackParamList>>;
