import { buildGear, buildKit, buildRecords, buildShoot, buildShootItem } from '../../../test/builders';
import { getKitCopyDraft, getKitDraftFromShoot } from './kitCopies';

it("keeps a copy's name within the limit", () => {
  const kit = buildKit({ name: 'x'.repeat(60) });

  expect(getKitCopyDraft(buildRecords(kit).records, kit.id).name).toBe(`${'x'.repeat(55)} copy`);
});

it("makes a kit of a shoot's list without its deleted gear", () => {
  const [shoot, gear, deletedGear] = [buildShoot({ clientName: 'Northline' }), buildGear(), buildGear()];
  const { records } = buildRecords(
    gear,
    shoot,
    buildShootItem(shoot, gear, { quantity: 4 }),
    buildShootItem(shoot, deletedGear),
  );

  expect(getKitDraftFromShoot(records, shoot.id)).toEqual({
    name: 'Alder St listing',
    clientName: 'Northline',
    lines: [{ gearId: gear.id, quantity: 4, required: true }],
  });
});
