import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/time-picker';

/** A `changeText` event with `HH:MM` picks a time, and a `blur` event closes the picker. */
export function FakeTimePicker(props: TimePickerProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      value={props.time}
      onChangeText={props.onChange}
      onBlur={props.onClose}
    />
  );
}
