import { expect, it } from 'vitest';
import { convertDescription } from '../../src/calendar/convertDescription.js';

it("keeps line breaks, a link's address and a literal <TBC>", () => {
  const html =
    'Meet&nbsp;at 9<br>See <a href="https://example.com/list?a=1&amp;b=2">the list</a><br><br>Parking <TBC>';

  expect(convertDescription(html)).toBe(
    'Meet at 9\nSee the list (https://example.com/list?a=1&b=2)\n\nParking <TBC>',
  );
});

it.each([
  'First line\nSecond line\n\nThird line',
  'Agent <agent@example.com>',
  'Shoot <a few details> & leave',
  'ISO < 800 and f > 4',
  'R&D wing, <https://example.com/a?b=1&c=2>',
  'https://example.com/map?id=7&region=west&copy=2',
])('leaves the plain text %j as it is', (text) => {
  expect(convertDescription(text)).toBe(text);
});

it.each([
  ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
  ['<html-blob><b>Bold</b> <span style="color: red">red</span></html-blob>', 'Bold red'],
  ['<h1>Shot list</h1><ul><li>Kitchen</li><li>Garden</li></ul>', 'Shot list\n\n- Kitchen\n- Garden'],
  [
    '<table><tr><td>Lockbox:</td><td>4071</td></tr><tr><td>Floor</td><td>2</td></tr></table>',
    'Lockbox: 4071\nFloor 2',
  ],
  [
    '<style>p { margin: 0 }</style><!-- header --><p>Text<img src="logo.png"></p><script>run()</script>',
    'Text',
  ],
  ['One<BR/>Two &lt;TBC&gt;', 'One\nTwo <TBC>'],
])('converts %j', (html, expected) => {
  expect(convertDescription(html)).toBe(expected);
});

it('does not overflow the stack on deeply nested tags', () => {
  expect(convertDescription(`Text${'<div>'.repeat(20_000)}`)).toMatch(/^Text/);
});
