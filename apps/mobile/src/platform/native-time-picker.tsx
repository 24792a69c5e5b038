import { parseReminderTime, serializeReminderTime } from '@mood-habit-journal/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../services/time-picker';

// The pickers edit an instant. In UTC, daylight saving cannot shift or skip its time of day.
const TIME_ZONE_NAME = 'UTC';

/** Renders an inline wheel on iOS. On Android, shows the clock dialog while it is mounted. */
export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}

function TimeWheel(props: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toPickerValue(props.time)}
      timeZoneName={TIME_ZONE_NAME}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, value) => props.onChange(fromPickerValue(value))}
    />
  );
}

// The library's component resets the open dialog whenever a callback's identity changes.
function TimeDialog({ time, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerValue(time),
      timeZoneName: TIME_ZONE_NAME,
      onValueChange(_event, value) {
        onChange(fromPickerValue(value));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function toPickerValue(time: string): Date {
  const { hour, minute } = parseReminderTime(time);
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

function fromPickerValue(value: Date): string {
  return serializeReminderTime({ hour: value.getUTCHours(), minute: value.getUTCMinutes() });
}
