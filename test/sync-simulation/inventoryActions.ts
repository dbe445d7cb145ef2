import { randomUUID } from 'node:crypto';
import { flagGear } from '../../src/features/gear/flagGear';
import { createGear, deleteGear, EMPTY_GEAR, updateGear } from '../../src/features/gear/gearChanges';
import { markGearOk } from '../../src/features/gear/gearStatus';
import { dismissEssentialsHint } from '../../src/features/kits/essentials';
import { createKit, deleteKit, getKitDraft, updateKit } from '../../src/features/kits/kitChanges';
import { getKitCopyDraft, getKitDraftFromShoot } from '../../src/features/kits/kitCopies';
import { initializeCurrency, setCurrency } from '../../src/features/settings/currencySetting';
import { setGearSerial } from '../../src/features/verify/verifyChanges';
import { type Action, chooseFlag, chooseId, editLines } from './actionSupport';

const CURRENCIES = ['USD', 'EUR', 'GBP'];

export const INVENTORY_ACTIONS: Record<string, Action> = {
  createGear: ({ commit, chooser }) =>
    commit(
      createGear(randomUUID(), {
        ...EMPTY_GEAR,
        name: chooser.chooseText('Gear'),
        highValue: chooser.chooseBoolean(),
      }),
    ),
  updateGear({ records, commit, chooser }) {
    const { id, ...fields } = chooser.chooseOne(records.list('gearItem'));
    const edit = chooser.chooseOne([
      { name: chooser.chooseText('Gear') },
      { serial: chooser.chooseText('Serial'), value: chooser.chooseCount(100) + 0.99 },
      { highValue: !fields.highValue, purchaseDate: '2024-02-29' },
    ]);
    commit(updateGear(records, id, fields, { ...fields, ...edit }));
  },
  setGearSerial: (context) =>
    context.commit(
      setGearSerial(context.records, chooseId(context, 'gearItem'), context.chooser.chooseText('Serial')),
    ),
  deleteGear: (context) => context.commit(deleteGear(chooseId(context, 'gearItem'))),
  flagGear: (context) =>
    context.commit(
      flagGear(context.records, chooseId(context, 'gearItem'), { id: randomUUID(), ...chooseFlag(context) }),
    ),
  markGearOk: ({ records, commit, chooser }) =>
    commit(markGearOk(records, chooser.chooseOne(records.list('flagEvent')).gearId)),
  updateKit(context) {
    const { records, commit, chooser } = context;
    const kitId = chooseId(context, 'kit');
    const draft = getKitDraft(records, kitId);
    const name = chooser.chooseOne([draft.name, chooser.chooseText('Kit')]);
    commit(updateKit(records, kitId, draft, { ...draft, name, lines: editLines(context, draft.lines) }));
  },
  duplicateKit: ({ records, commit, chooser }) =>
    commit(
      createKit(records, randomUUID(), getKitCopyDraft(records, chooser.chooseOne(records.list('kit')).id)),
    ),
  saveShootAsKit: ({ records, commit, chooser }) =>
    commit(
      createKit(
        records,
        randomUUID(),
        getKitDraftFromShoot(records, chooser.chooseOne(records.list('shoot')).id),
      ),
    ),
  dismissEssentialsHint: (context) => context.commit(dismissEssentialsHint(chooseId(context, 'kit'))),
  deleteKit: (context) => context.commit(deleteKit(chooseId(context, 'kit'))),
  initializeCurrency: ({ records, commit, chooser }) =>
    commit(initializeCurrency(records, chooser.chooseOne(CURRENCIES))),
  setCurrency: ({ commit, chooser }) => commit(setCurrency(chooser.chooseOne(CURRENCIES))),
};
