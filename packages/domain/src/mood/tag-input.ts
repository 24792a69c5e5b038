import * as v from 'valibot';
import { countCharacters, foldText } from '../text';
import { TAG_KINDS, type TagKind } from './mood-tag';

export const MAX_TAG_LABEL_LENGTH = 40;

export type TagInputErrorCode = 'labelRequired' | 'labelTooLong' | 'labelDuplicate';

export interface TagInput {
  label: string;
  kind: TagKind;
  hidden: boolean;
}

/**
 * Validates the tag form. Each issue's message is a `TagInputErrorCode`. `currentLabel` is always
 * accepted, because an import or a change of language can make it too long or a duplicate.
 */
export function createTagInputSchema(
  currentLabel: string,
  otherLabels: string[],
): v.GenericSchema<TagInput> {
  const foldedLabels = new Set(otherLabels.map(foldText));
  return v.object({
    label: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('labelRequired'),
      v.check(
        (label) => label === currentLabel || countCharacters(label) <= MAX_TAG_LABEL_LENGTH,
        'labelTooLong',
      ),
      v.check(
        (label) => label === currentLabel || !foldedLabels.has(foldText(label)),
        'labelDuplicate',
      ),
    ),
    kind: v.picklist(TAG_KINDS),
    hidden: v.boolean(),
  });
}
