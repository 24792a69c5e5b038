import {
  addDays,
  buildInsightRequest,
  draftCoaching,
  draftFirstInsight,
  draftWeeklyInsight,
  getWeekRange,
  parseInsightContent,
} from '@mood-habit-journal/domain';
import { generateDiary } from '@mood-habit-journal/domain/testing/diary-generator';
import { expect, it } from 'vitest';
import { insightRequestSchema } from './request-schema';

const SUNDAY = '2027-01-03';

function listRequests(dayCount, seed) {
  const options = {
    endDate: SUNDAY,
    dayCount,
    habitCount: seed % 6,
    checkInRate: 0.9,
    journalRate: 0,
    seed,
  };
  const input = { ...generateDiary(options), moodTags: [], healthDays: [] };
  const firstInsight = draftFirstInsight(input, getWeekRange(SUNDAY));
  const drafts = [
    firstInsight,
    draftWeeklyInsight(input, getWeekRange(SUNDAY), [firstInsight].filter(Boolean)),
    draftCoaching(input, addDays(SUNDAY, 1), []),
  ];
  return drafts
    .filter(Boolean)
    .map((draft) =>
      buildInsightRequest(draft, parseInsightContent(draft.statsJson).statement, 'en'),
    );
}

it.each([7, 30, 400])('accepts the requests that the app builds from %i days', (dayCount) => {
  const requests = Array.from({ length: 18 }, (_, seed) => listRequests(dayCount, seed)).flat();

  const errors = requests.map((request) => insightRequestSchema.validate(request).error?.message);

  expect(new Set(errors)).toEqual(new Set([undefined]));
});
