export const TAG_KINDS = ['feeling', 'context'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

const KIND_BY_DEFAULT_TAG_KEY = {
  calm: 'feeling',
  happy: 'feeling',
  tired: 'feeling',
  anxious: 'feeling',
  work: 'context',
  friends: 'context',
  family: 'context',
  outdoors: 'context',
  grateful: 'feeling',
  energetic: 'feeling',
  stressed: 'feeling',
  sad: 'feeling',
  angry: 'feeling',
  lonely: 'feeling',
  partner: 'context',
  study: 'context',
  exercise: 'context',
  hobby: 'context',
  travel: 'context',
  rest: 'context',
} as const satisfies Record<string, TagKind>;

export type DefaultTagKey = keyof typeof KIND_BY_DEFAULT_TAG_KEY;
export const DEFAULT_TAG_KEYS = Object.keys(KIND_BY_DEFAULT_TAG_KEY) as DefaultTagKey[];

export interface MoodTag {
  key: string;
  /** Translation key of a default tag; null for a custom tag. */
  labelKey: DefaultTagKey | null;
  /** User text, which takes precedence over `labelKey`. */
  customLabel: string | null;
  kind: TagKind;
  /** A hidden tag is not offered at check-in, but stays on existing entries. */
  hidden: boolean;
}

export function isDefaultTagKey(key: string): key is DefaultTagKey {
  return Object.hasOwn(KIND_BY_DEFAULT_TAG_KEY, key);
}

/** Returns the default tags, then the custom ones. A default tag is stored only once it is edited. */
export function mergeWithDefaultTags(storedTags: MoodTag[]): MoodTag[] {
  const defaultTags = DEFAULT_TAG_KEYS.map((key): MoodTag => ({
    key,
    labelKey: key,
    customLabel: null,
    kind: KIND_BY_DEFAULT_TAG_KEY[key],
    hidden: false,
  }));
  const tagsByKey = new Map([...defaultTags, ...storedTags].map((tag) => [tag.key, tag]));
  return [...tagsByKey.values()];
}
