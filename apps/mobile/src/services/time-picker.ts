export interface TimePickerProps {
  /** `HH:MM`. */
  time: string;
  /** A BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** An inline picker calls it after each adjustment, a dialog once on confirmation. */
  onChange: (time: string) => void;
  /** Called when a dialog closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}
