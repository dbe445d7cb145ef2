import { buildGear, buildKit, buildKitItem, buildRecords } from '../../../test/builders';
import { addKit, mergeKitLines, removeKit } from './shootDraft';

const [battery, tripod, flash] = [buildGear(), buildGear(), buildGear()];
const [firstKit, secondKit] = [buildKit(), buildKit()];
const { records } = buildRecords(
  battery,
  tripod,
  flash,
  firstKit,
  secondKit,
  buildKitItem(firstKit, battery, { quantity: 2, required: true }),
  buildKitItem(firstKit, tripod),
  buildKitItem(secondKit, battery, { quantity: 4, required: false }),
  buildKitItem(secondKit, flash),
);
const selectKits = (...kits) => ({
  kitIds: kits.map((kit) => kit.id),
  lines: mergeKitLines(
    records,
    kits.map((kit) => kit.id),
  ),
});
const listGearIds = ({ lines }) => lines.map((line) => line.gearId);

it('makes gear in two kits one line, with the larger quantity, required if either says so', () => {
  const { lines } = addKit(records, selectKits(firstKit), secondKit.id, new Set());

  expect(lines.filter((line) => line.gearId === battery.id)).toEqual([
    { gearId: battery.id, quantity: 4, required: true },
  ]);
});

it('adds only new lines to a saved shoot', () => {
  const selection = selectKits(firstKit);

  const { lines } = addKit(records, selection, secondKit.id, new Set(listGearIds(selection)));

  expect(lines).toEqual([...selection.lines, { gearId: flash.id, quantity: 1, required: true }]);
});

it('keeps the lines that a remaining kit holds when a kit is removed', () => {
  expect(listGearIds(removeKit(records, selectKits(firstKit, secondKit), firstKit.id, new Set()))).toEqual([
    battery.id,
    flash.id,
  ]);
});

it('keeps a packed line when its kit is removed', () => {
  expect(listGearIds(removeKit(records, selectKits(firstKit), firstKit.id, new Set([tripod.id])))).toEqual([
    tripod.id,
  ]);
});
