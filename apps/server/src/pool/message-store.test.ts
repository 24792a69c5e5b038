import { expect, it } from 'vitest';
import { MessageStore } from './message-store';

const KEY = { topic: 'summary', language: 'en' };

function createStore(messages) {
  const store = new MessageStore();
  messages.forEach((message) => store.addMessage(KEY, message));
  return store;
}

function readMessages(store, readCount) {
  return Array.from({ length: readCount }, () => store.getNextMessage(KEY));
}

it('returns the messages of a key in rotation', () => {
  expect(readMessages(createStore(['a', 'b']), 3)).toEqual(['a', 'b', 'a']);
});

it('keeps the five newest messages', () => {
  const store = createStore(['a', 'b', 'c', 'd', 'e', 'f']);

  expect(readMessages(store, 6)).toEqual(['b', 'c', 'd', 'e', 'f', 'b']);
});

it('stores a duplicate once', () => {
  expect(createStore(['a', 'a']).countMessages(KEY)).toBe(1);
});

it('returns nothing for the same topic in another language', () => {
  expect(createStore(['a']).getNextMessage({ ...KEY, language: 'de' })).toBeUndefined();
});
