import { expect, it } from 'vitest';
import { MESSAGE_KEYS } from '../generation/topics';
import { scheduleBackgroundJobs } from './background-schedule';
import { MessageStore } from './message-store';

const KEYS = [
  { topic: 'summary', language: 'en' },
  { topic: 'summary', language: 'de' },
];

function runJobs({ keys = KEYS, jobCount, isAccepted }) {
  const store = new MessageStore();
  const jobs = scheduleBackgroundJobs(keys, store);
  return Array.from({ length: jobCount }, (_, index) => {
    const job = jobs.next().value;
    if (isAccepted) {
      store.addMessage(job.key, `message ${index}`);
    }
    return job;
  });
}

it('starts with the first insight in all eight languages', () => {
  const jobs = runJobs({ keys: MESSAGE_KEYS, jobCount: 8, isAccepted: true });

  expect(jobs.map(({ key }) => key.topic)).toEqual(Array(8).fill('early_pattern'));
});

it('gives every key one message before it gives any a second', () => {
  const jobs = runJobs({ jobCount: 4, isAccepted: true });

  expect(jobs.map(({ key }) => key.language)).toEqual(['en', 'de', 'en', 'de']);
});

it('moves to the next key after four rejected attempts', () => {
  const jobs = runJobs({ jobCount: 5, isAccepted: false });

  expect(jobs.map(({ key }) => key.language)).toEqual(['en', 'en', 'en', 'en', 'de']);
});

it.each([
  { isAccepted: true, fillJobCount: 10 },
  { isAccepted: false, fillJobCount: 40 },
])('slows to renewal after $fillJobCount jobs', ({ isAccepted, fillJobCount }) => {
  const jobs = runJobs({ jobCount: fillJobCount + 2, isAccepted });

  expect(jobs.slice(-3)).toEqual([
    { key: KEYS[1], delayMs: 0 },
    { key: KEYS[0], delayMs: 30_000 },
    { key: KEYS[1], delayMs: 30_000 },
  ]);
});
