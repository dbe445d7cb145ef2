import { buildFlag, buildGear, buildRecords } from '../../../test/builders';
import { createDateFormatter } from '../dates/createDateFormatter';
import { createMoneyFormatter } from '../money/createMoneyFormatter';
import { renderInsuranceReport } from './renderInsuranceReport';

const camera = buildGear({
  name: 'Canon R6',
  brand: 'Canon',
  model: 'DS126832',
  serial: '002100021',
  category: 'camera',
  value: 2199.1,
  purchaseDate: '2023-06-02',
});
const photo = {
  gearId: camera.id,
  path: 'photo.jpg',
  shootStart: '2026-05-04T12:00:00.000Z',
  isSerialMismatch: false,
  dataUri: 'data:image/jpeg;base64,AAAA',
};

const renderReport = (changes, options = {}) =>
  renderInsuranceReport(buildRecords(...changes).records, {
    ownerEmail: 'user@example.com',
    createdAt: new Date(2027, 0, 11),
    photos: [],
    money: createMoneyFormatter('en-US', 'USD'),
    formatDate: createDateFormatter('en-US', false).formatDate,
    ...options,
  });

const removeTags = (markup: string) => markup.replace(/(<[^>]*>|\s)+/g, ' ');

it('lists an item with its serial, purchase date and value', () => {
  expect(removeTags(renderReport([camera]))).toContain('1 Canon R6 DS126832 002100021 Jun 2, 2023 $2,199.10');
});

it('totals the values and counts the items without one', () => {
  const text = removeTags(renderReport([camera, buildGear({ value: 0.2 }), buildGear()]));

  expect(text).toContain('Total (USD) $2,199.30');
  expect(text).toContain('3 items · 1 without a value');
});

it('lists open and cleared flags, newest first', () => {
  const flags = [
    buildFlag(camera, { at: '2026-01-05T12:00:00.000Z', note: 'Cracked screen', cleared: true }),
    buildFlag(camera, {
      at: '2026-03-05T12:00:00.000Z',
      kind: 'missing',
      shootTitleSnapshot: 'Harbor condo',
    }),
  ];

  expect(removeTags(renderReport([camera, ...flags]))).toMatch(
    /Missing, open Harbor condo .* Damaged, cleared Cracked screen/,
  );
});

it('embeds the photo', () => {
  expect(renderReport([camera], { photos: [photo] })).toContain(`src="${photo.dataUri}"`);
});

it.each([
  [{ dataUri: null }, 'Photo could not be loaded'],
  [{ isSerialMismatch: true }, 'Serial not confirmed'],
])('marks a photo with %j', (photoFields, expectedText) => {
  expect(removeTags(renderReport([camera], { photos: [{ ...photo, ...photoFields }] }))).toContain(
    expectedText,
  );
});

it("escapes all of the user's text", () => {
  const text = '"><b>A & B</b>';
  const gear = buildGear({ name: text, brand: text, model: text, serial: text });
  const flag = buildFlag(gear, { note: text, shootTitleSnapshot: text });

  const markup = renderReport([gear, flag], { ownerEmail: text, photos: [{ ...photo, gearId: gear.id }] });

  expect(markup).not.toContain('<b>');
  expect(markup).toContain('alt="&quot;&gt;&lt;b&gt;A &amp; B&lt;/b&gt;"');
});
