import { describe, expect, it } from 'vitest';
import { formatDaylioNote } from './daylio-note';

describe('formatDaylioNote', () => {
  it.each([
    ['One<br><BR/>Two', 'One\n\nTwo'],
    ['<p dir="ltr">One</p><p>T<b>w</b>o</p>', 'One\nTwo'],
    ['Buy<ul><li>rice</li><li>figs</li></ul>soon', 'Buy\n• rice\n• figs\nsoon'],
    ['Salt&nbsp;&amp; pepper &#128578;', 'Salt & pepper 🙂'],
    ['&lt;b&gt; is a tag', '<b> is a tag'],
  ])('converts the HTML %s', (note, expectedText) => {
    expect(formatDaylioNote('', note)).toBe(expectedText);
  });

  it.each(['<3 and >:(', 'a<b and c>d', '<sigh>', 'page?id=1&copy=2'])(
    'keeps the text %s',
    (note) => {
      expect(formatDaylioNote('', note)).toBe(note);
    },
  );

  it('keeps a title without a note', () => {
    expect(formatDaylioNote('Moving day', '')).toBe('Moving day');
  });
});
