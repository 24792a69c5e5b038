import { useState } from 'react';

/** Returns `value`, or the last defined one. Keeps a list on screen while its query changes. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return lastValue;
}
