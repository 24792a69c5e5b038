import { useLayoutEffect } from 'react';
import { useAppNavigation } from './routes';

/** Sets the title in the navigation bar of a stack screen. */
export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
