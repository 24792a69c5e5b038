import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

/** An inline error that screen readers announce when it appears. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="callout" color="danger">
      {message}
    </Text>
  );
}
