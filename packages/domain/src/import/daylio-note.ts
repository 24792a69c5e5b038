import { decodeHTMLStrict } from 'entities/decode';

/** Only the tags of Daylio's editor: "<3" and "a<b and c>d" are text. */
const FORMATTING_TAG =
  /<(\/?(?:a|b|br|del|div|em|font|i|li|ol|p|s|span|strike|strong|u|ul))(?:\s[\w-]+=[^<>]*|\s?\/?)>/i;
const BLOCK_TAG_NAME = /^\/?(div|li|ol|p|ul)$/;

/** Returns the plain text of an entry: `title` on the first line, then `note`. Both may be HTML. */
export function formatDaylioNote(title: string, note: string): string {
  return [title, note].map(convertHtmlToText).filter(Boolean).join('\n');
}

function convertHtmlToText(html: string): string {
  const lines: string[] = [];
  let line = '';
  // The capturing group puts each tag name at an odd index.
  html.split(FORMATTING_TAG).forEach((token, index) => {
    if (index % 2 === 0) {
      line += token;
      return;
    }
    const tagName = token.toLowerCase();
    if (tagName === 'br' || (line !== '' && BLOCK_TAG_NAME.test(tagName))) {
      lines.push(line);
      line = '';
    }
    if (tagName === 'li') {
      line = '• ';
    }
  });
  return decodeHTMLStrict([...lines, line].join('\n'))
    .replaceAll('\u00a0', ' ')
    .trim();
}
