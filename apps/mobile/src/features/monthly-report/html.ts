/** Markup that is safe to embed. Every other interpolated value is escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null;

/** A template tag that escapes interpolated text, for both element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (typeof value === 'object') {
    return value?.markup ?? '';
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
