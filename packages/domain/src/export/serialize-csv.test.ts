import { describe, expect, it } from 'vitest';
import { serializeCsv } from './serialize-csv';

describe('serializeCsv', () => {
  it.each([
    ['=1+1', `"'=1+1"`],
    ['+49 30', `"'+49 30"`],
    ['- milk\n- eggs', `"'- milk\n- eggs"`],
    ['@home', `"'@home"`],
    ['\t=1', `"'\t=1"`],
    ['a=b', 'a=b'],
    [-1, '-1'],
    ['said "hi", left', '"said ""hi"", left"'],
    ['a;=1+1', '"a;=1+1"'],
    [null, ''],
    [['calm', 'work'], 'calm | work'],
    [['=tag'], `"'=tag"`],
    [[{ weekdays: [1] }], '"[{""weekdays"":[1]}]"'],
    [new Date(0), '1970-01-01T00:00:00.000Z'],
  ])('writes the cell %j as %j', (value, expected) => {
    expect(serializeCsv(['id', 'value'], [[1, value]])).toBe(`\uFEFFid,value\r\n1,${expected}\r\n`);
  });

  it('escapes a formula in a column name', () => {
    expect(serializeCsv(['=Run'], [])).toBe(`\uFEFF"'=Run"\r\n`);
  });
});
