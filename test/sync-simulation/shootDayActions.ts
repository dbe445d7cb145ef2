import { randomUUID } from 'node:crypto';
import { carryOverToShoot, continueAtLocation } from '../../src/features/carry-over/carryOverChanges';
import {
  leaveForShoot,
  listBlockingItems,
  packItem,
  unpackItem,
} from '../../src/features/packing/packingChanges';
import { listSwapCandidates, swapItem } from '../../src/features/readiness/readiness';
import type { ShootItem, ShootState } from '../../src/features/records/types';
import { listShootItems } from '../../src/features/shoots/shootState';
import { packMatchedGear } from '../../src/features/verify/verifyChanges';
import {
  finishWrap,
  flagAtWrap,
  markRestReturned,
  markReturned,
  resetWrapResult,
  startWrap,
} from '../../src/features/wrap/wrapChanges';
import { listPendingItems, listWrappedItems } from '../../src/features/wrap/wrapProgress';
import {
  type Action,
  type ActionContext,
  chooseFlag,
  chooseId,
  chooseShootId,
  chooseTimes,
} from './actionSupport';

const OPEN_STATES: ShootState[] = ['planned', 'packing', 'on_site', 'wrapping'];

const chooseOpenItem = (context: ActionContext) =>
  context.chooser.chooseOne(listShootItems(context.records, chooseShootId(context, OPEN_STATES)));

const chooseWrappedItem = (context: ActionContext) =>
  context.chooser.chooseOne(
    listWrappedItems(listShootItems(context.records, chooseShootId(context, ['wrapping']))),
  );

function packWithVerification({ records, commit, chooser }: ActionContext, item: ShootItem, count: number) {
  const verification = chooser.chooseOne([
    { verifiedPhotoPath: `${randomUUID()}.jpg`, verifyResult: 'match', overrideReason: null },
    {
      verifiedPhotoPath: null,
      verifyResult: 'mismatch_override',
      overrideReason: chooser.chooseText('Reason'),
    },
  ] as const);
  commit(packItem(records, item.id, { count, ...(item.highValue && { verification }) }));
}

export const SHOOT_DAY_ACTIONS: Record<string, Action> = {
  packItem(context) {
    const item = chooseOpenItem(context);
    packWithVerification(context, item, context.chooser.chooseCount(item.quantity));
  },
  unpackItem: (context) => context.commit(unpackItem(context.records, chooseOpenItem(context).id)),
  packMatchedGear(context) {
    const [shootId, gearId] = [chooseShootId(context, OPEN_STATES), chooseId(context, 'gearItem')];
    context.commit(packMatchedGear(context.records, shootId, gearId, `${randomUUID()}.jpg`));
  },
  swapItem(context) {
    const { records, commit, chooser } = context;
    const item = chooseOpenItem(context);
    commit(swapItem(records, item.id, chooser.chooseOne(listSwapCandidates(records, item)).id));
  },
  leaveForShoot: (context) =>
    context.commit(leaveForShoot(context.records, chooseShootId(context, OPEN_STATES))),
  packLeaveAndStartWrap(context) {
    const { records, commit } = context;
    const shootId = chooseShootId(context, ['planned', 'packing', 'on_site']);
    for (const item of listBlockingItems(listShootItems(records, shootId)))
      packWithVerification(context, item, item.quantity);
    commit(leaveForShoot(records, shootId));
    commit(startWrap(records, shootId));
  },
  markReturned: (context) => context.commit(markReturned(context.records, chooseWrappedItem(context).id)),
  resetWrapResult: (context) =>
    context.commit(resetWrapResult(context.records, chooseWrappedItem(context).id)),
  flagAtWrap(context) {
    const item = chooseWrappedItem(context);
    const flag = { ...chooseFlag(context), count: context.chooser.chooseCount(item.packedCount) };
    context.commit(flagAtWrap(context.records, item.id, flag));
  },
  markRestReturned: (context) =>
    context.commit(markRestReturned(context.records, chooseShootId(context, ['wrapping']))),
  returnRestAndFinish(context) {
    const { records, commit } = context;
    const shootId = chooseShootId(context, ['wrapping']);
    for (const item of listPendingItems(listShootItems(records, shootId)))
      commit(markReturned(records, item.id));
    commit(finishWrap(records, shootId));
  },
  carryOverToShoot(context) {
    const doneShootId = chooseShootId(context, ['done']);
    context.commit(
      carryOverToShoot(context.records, doneShootId, chooseShootId(context, ['planned', 'packing'])),
    );
  },
  continueAtLocation(context) {
    const details = { title: 'Second location', address: null, ...chooseTimes(context) };
    context.commit(
      continueAtLocation(context.records, chooseShootId(context, ['done']), randomUUID(), details),
    );
  },
};
