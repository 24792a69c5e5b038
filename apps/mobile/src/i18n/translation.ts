import type { en } from './locales/en';

/** English defines the keys, so a key that another language lacks is a type error. */
export type Translation = typeof en;

/** Korean, Japanese and Chinese have only the plural category `other`. */
export type TranslationWithoutSingular = OmitSingularKeys<Translation>;

type OmitSingularKeys<Value> = Value extends string
  ? Value
  : { [Key in Exclude<keyof Value, `${string}_one`>]: OmitSingularKeys<Value[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}
