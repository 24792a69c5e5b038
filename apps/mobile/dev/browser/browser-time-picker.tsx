import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/services/time-picker';

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={props.accessibilityLabel}
      defaultValue={props.time}
      style={{
        colorScheme: props.colorScheme,
        font: '22px system-ui',
        padding: 8,
        marginBottom: 16,
        border: '1px solid',
        borderRadius: 12,
      }}
      onChange={({ target }) => {
        // The value is empty while a field is incomplete.
        if (target.value) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
