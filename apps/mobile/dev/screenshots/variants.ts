import type { Language } from '@mood-habit-journal/domain';
import type { ViewportSize } from '@playwright/test';

export interface Variant {
  /** The name of the output directory. */
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

export const LIGHT_VARIANT: Variant = {
  name: 'light',
  language: 'en',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
};

export const DARK_VARIANT: Variant = { ...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark' };

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  DARK_VARIANT,
  { ...LIGHT_VARIANT, name: 'german-small', language: 'de', viewport: { width: 320, height: 568 } },
  { ...LIGHT_VARIANT, name: 'japanese', language: 'ja' },
  { ...LIGHT_VARIANT, name: 'large-text', fontScale: 2 },
];
