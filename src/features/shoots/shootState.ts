import { SHOOT_STATES } from '../../services/api/generated/constants';
import { requireRecord } from '../records/requireRecord';
import { RuleError } from '../records/RuleError';
import type { RecordReader, Shoot, ShootItem, ShootState } from '../records/types';

export const SHOOT_STATE_LABELS: Record<ShootState, string> = {
  planned: 'Planned',
  packing: 'Packing',
  on_site: 'On site',
  wrapping: 'Wrapping',
  done: 'Done',
};

export const hasReachedState = (shoot: Pick<Shoot, 'state'>, state: ShootState): boolean =>
  SHOOT_STATES.indexOf(shoot.state) >= SHOOT_STATES.indexOf(state);

export function requireOpenShoot(records: RecordReader, shootId: string): Shoot {
  const shoot = requireRecord(records, 'shoot', shootId);
  if (shoot.state === 'done') throw new RuleError('This shoot is finished. Only its notes can change.');
  return shoot;
}

export function requireOpenItem(
  records: RecordReader,
  shootItemId: string,
): { item: ShootItem; shoot: Shoot } {
  const item = requireRecord(records, 'shootItem', shootItemId);
  return { item, shoot: requireOpenShoot(records, item.shootId) };
}

export const listShootItems = (records: RecordReader, shootId: string): readonly ShootItem[] =>
  records.listBy('shootItem', 'shootId', shootId);
