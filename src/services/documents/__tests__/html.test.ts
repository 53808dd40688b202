import { html } from '../html';

describe('html', () => {
  it.each([
    ['markup characters', '<b>Mila</b> & "Co"', '&lt;b&gt;Mila&lt;/b&gt; &amp; &quot;Co&quot;'],
    ['non-ASCII text', 'Käse 🐈', 'Käse 🐈'],
    ['zero', 0, '0'],
    ['absent values', [null, undefined, false as const], ''],
    ['nested markup', html`<i>${'&'}</i>`, '<i>&amp;</i>'],
  ])('serializes %s', (_description, value, expected) => {
    expect(html`${value}`.markup).toBe(expected);
  });
});
