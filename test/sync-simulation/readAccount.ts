import { listShootItems } from '../../src/features/shoots/shootState';
import type { AccountStore } from '../../src/services/store/AccountStore';

const LISTED_ENTITIES = ['accountSettings', 'gearItem', 'kit', 'kitItem', 'shoot', 'flagEvent'] as const;

/** Everything that the screens can show of an account, in the shape of `Oracle.getAccount`. */
export function readAccount({ records, state }: AccountStore) {
  const items = records.list('shoot').flatMap((shoot) => listShootItems(records, shoot.id));
  const entries = [
    ...items.map((item) => [`shootItem:${item.id}`, item]),
    ...LISTED_ENTITIES.flatMap((entity) =>
      records.list(entity).map((record) => [`${entity}:${record.id}`, record]),
    ),
  ];
  return { records: Object.fromEntries(entries), cleanRunCount: state.getState().cleanRunCount };
}
