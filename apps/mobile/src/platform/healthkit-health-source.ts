import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  type FilterForSamples,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  addDays,
  type DateRange,
  type HealthSamples,
  type SleepSample,
  toLocalDate,
  toLocalInstant,
} from '@mood-habit-journal/domain';
import { Platform } from 'react-native';

import type { HealthSource } from '../services/health-source';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const SLEEP_ANALYSIS_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const ACCESS_REQUEST = { toRead: [STEP_COUNT_TYPE, SLEEP_ANALYSIS_TYPE] } as const;

const SLEEP_STAGES: Record<CategoryValueSleepAnalysis, SleepSample['stage']> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'asleep',
  [CategoryValueSleepAnalysis.asleepDeep]: 'asleep',
  [CategoryValueSleepAnalysis.asleepREM]: 'asleep',
};

export function createHealthKitHealthSource(): HealthSource {
  return {
    // On Android the library's functions are stubs that log a warning.
    isAvailable: Platform.OS === 'ios' && isHealthDataAvailable(),
    async hasRequestedAccess() {
      const status = await getRequestStatusForAuthorization(ACCESS_REQUEST);
      return status === AuthorizationRequestStatus.unnecessary;
    },
    async requestAccess() {
      await requestAuthorization(ACCESS_REQUEST);
    },
    async readSamples(range) {
      const [stepTotals, sleepSamples] = await Promise.all([
        readStepTotals(range),
        readSleepSamples(range),
      ]);
      return { stepTotals, sleepSamples };
    },
  };
}

// A statistics query merges the sources, where raw samples would count phone and watch twice.
async function readStepTotals(range: DateRange): Promise<HealthSamples['stepTotals']> {
  const dailyStatistics = await queryStatisticsCollectionForQuantity(
    STEP_COUNT_TYPE,
    ['cumulativeSum'],
    // The anchor sets each interval's time of day.
    toLocalInstant(range.start),
    { day: 1 },
    { filter: createDateFilter(range), unit: 'count' },
  );
  return dailyStatistics.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? [{ date: toLocalDate(startDate), steps: sumQuantity.quantity }] : [],
  );
}

async function readSleepSamples(range: DateRange): Promise<SleepSample[]> {
  const samples = await queryCategorySamples(SLEEP_ANALYSIS_TYPE, {
    filter: createDateFilter(range),
    // 0 means no limit.
    limit: 0,
  });
  return samples.map(({ value, startDate, endDate }) => ({
    stage: SLEEP_STAGES[value],
    start: startDate.getTime(),
    end: endDate.getTime(),
  }));
}

function createDateFilter({ start, end }: DateRange): FilterForSamples {
  return { date: { startDate: toLocalInstant(start), endDate: toLocalInstant(addDays(end, 1)) } };
}
