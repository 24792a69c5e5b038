export const LANGUAGES = ['en', 'ko', 'ja', 'zh', 'de', 'es', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the BCP 47 `localeTags`, or English. */
export function resolveLanguage(localeTags: string[]): Language {
  const languageCodes = localeTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return languageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}
