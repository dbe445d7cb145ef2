import {
  buildGear,
  buildKit,
  buildKitItem,
  buildRecords,
  buildShoot,
  buildShootItem,
} from '../../../test/builders';
import { updateRecord } from '../records/changes';
import { listShootItems } from '../shoots/shootState';
import { createKit, deleteKit, getKitDraft, updateKit } from './kitChanges';

const kit = buildKit();
const tripod = buildGear({ name: 'Tripod' });
const flash = buildGear({ name: 'Flash' });
const kitItem = buildKitItem(kit, tripod);
const flashLine = { gearId: flash.id, quantity: 2, required: false };

it('creates a kit with its lines', () => {
  const { records, apply } = buildRecords(flash);
  const draft = { name: 'Lights', clientName: 'Fern Events', lines: [flashLine] };

  apply(createKit(records, kit.id, draft));

  expect(getKitDraft(records, kit.id)).toEqual(draft);
});

it('sends only the field that the user changed', () => {
  const { records } = buildRecords(tripod, kit, kitItem);
  const before = getKitDraft(records, kit.id);

  const changes = updateKit(records, kit.id, before, {
    ...before,
    lines: [{ ...before.lines[0], quantity: 3 }],
  });

  expect(changes).toEqual([updateRecord('kitItem', kitItem.id, { quantity: 3 })]);
});

it('keeps a line that another device added while the editor was open', () => {
  const { records, apply } = buildRecords(tripod, flash, kit, kitItem);
  const before = getKitDraft(records, kit.id);
  apply([buildKitItem(kit, flash)]);

  apply(updateKit(records, kit.id, before, { ...before, lines: [] }));

  expect(getKitDraft(records, kit.id).lines).toMatchObject([{ gearId: flash.id }]);
});

it("leaves an existing shoot's list alone when its kit is deleted", () => {
  const shoot = buildShoot({ kitIds: [kit.id] });
  const { records, apply } = buildRecords(tripod, kit, kitItem, shoot, buildShootItem(shoot, tripod));

  apply(deleteKit(kit.id));

  expect(listShootItems(records, shoot.id)).toHaveLength(1);
});
