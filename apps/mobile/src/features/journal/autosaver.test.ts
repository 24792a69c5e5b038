import { Autosaver } from './autosaver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createAutosaver() {
  const saveText = jest.fn().mockResolvedValue(undefined);
  const onStatusChange = jest.fn();
  return { autosaver: new Autosaver(saveText, onStatusChange), saveText, onStatusChange };
}

async function typeCharacters(autosaver, text, intervalMs) {
  for (let length = 1; length <= text.length; length += 1) {
    autosaver.scheduleSave(text.slice(0, length));
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

it.each([
  [999, 0],
  [1000, 1],
])('%i ms after the last change has saved %i times', async (elapsedMs, expectedCount) => {
  const { autosaver, saveText } = createAutosaver();

  await typeCharacters(autosaver, 'a', elapsedMs);

  expect(saveText).toHaveBeenCalledTimes(expectedCount);
});

it('saves after 5 seconds of continuous typing', async () => {
  const { autosaver, saveText } = createAutosaver();

  await typeCharacters(autosaver, 'abcdefg', 900);

  expect(saveText.mock.calls).toEqual([['abcdef']]);
});

it('saves the same text again after a failure', async () => {
  const { autosaver, saveText } = createAutosaver();
  saveText.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await typeCharacters(autosaver, 'a', 1000);

  await autosaver.flushText();

  expect(saveText.mock.calls).toEqual([['a'], ['a']]);
});

it('stays unsaved when the text changes during a save', async () => {
  const { autosaver, onStatusChange } = createAutosaver();
  autosaver.scheduleSave('a');

  const pendingSave = autosaver.flushText();
  autosaver.scheduleSave('ab');
  await pendingSave;

  expect(onStatusChange).toHaveBeenLastCalledWith('unsaved');
});
