import type { GearLine } from '../../src/features/gear/gearLines';
import type { RecordChange, RecordReader, ShootState } from '../../src/features/records/types';
import type { Chooser } from './Chooser';

const HOUR_MS = 3_600_000;

export type ActionContext = {
  records: RecordReader;
  commit(changes: RecordChange[]): void;
  chooser: Chooser;
  userId: string;
  /** The device's time, which can be wrong. */
  now: Date;
};

/** What a user does on a screen. It throws `RuleError` if it does not apply to the device's records. */
export type Action = (context: ActionContext) => void;

export const chooseId = ({ records, chooser }: ActionContext, entity: 'gearItem' | 'kit' | 'shoot') =>
  chooser.chooseOne(records.list(entity)).id;

export const chooseShootId = ({ records, chooser }: ActionContext, states: ShootState[]) =>
  chooser.chooseOne(records.list('shoot').filter((shoot) => states.includes(shoot.state))).id;

export const chooseFlag = ({ chooser, now }: ActionContext) => ({
  kind: chooser.chooseOne(['missing', 'damaged'] as const),
  note: chooser.chooseOne([null, chooser.chooseText('Note')]),
  at: now.toISOString(),
});

/** Two choices seldom overlap, so a merge that mixed them would often end before its start. */
export function chooseTimes({ chooser }: ActionContext) {
  const start = Date.parse('2027-02-01T00:00:00Z') + chooser.chooseCount(48) * HOUR_MS;
  return {
    start: new Date(start).toISOString(),
    end: new Date(start + chooser.chooseCount(3) * HOUR_MS).toISOString(),
  };
}

/** Adds, removes or changes the line of one gear item. */
export function editLines(context: ActionContext, lines: GearLine[]): GearLine[] {
  const { chooser } = context;
  const gearId = chooseId(context, 'gearItem');
  const otherLines = lines.filter((line) => line.gearId !== gearId);
  if (otherLines.length < lines.length && chooser.chooseBoolean()) return otherLines;
  return [...otherLines, { gearId, quantity: chooser.chooseCount(4), required: chooser.chooseBoolean() }];
}
