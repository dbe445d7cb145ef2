import { createHash, randomUUID } from 'node:crypto';
import type { EntityName } from '../src/sync/enums.js';
import { DEMO_GEAR, DEMO_KITS, DEMO_SHOOTS, type DemoKit, type DemoShoot, type GearKey } from './demoData.js';

const HOUR_MS = 60 * 60 * 1000;

const createChange = (entity: EntityName, id: string, fields: object) => ({
  entity,
  id,
  operation: 'create',
  fields,
});

/** Ids are scoped to their owner, so every demo account can use the same ones. */
const getDemoId = (key: string) =>
  createHash('md5')
    .update(key)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

const listLines = (kit: DemoKit) =>
  (Object.entries(kit.quantities) as [GearKey, number][]).map(([gearKey, quantity]) => ({
    gearKey,
    line: { gearId: getDemoId(gearKey), quantity, required: !kit.optional.includes(gearKey) },
  }));

function createKitChanges(kitId: string, kit: DemoKit) {
  return [
    createChange('kit', kitId, { name: kit.name, clientName: kit.clientName ?? null }),
    ...listLines(kit).map(({ line }) => createChange('kitItem', randomUUID(), { kitId, ...line })),
  ];
}

function createShootChanges(shoot: DemoShoot, now: Date) {
  const shootId = randomUUID();
  const { dayOffset, hour } = shoot.start ?? { dayOffset: 0, hour: now.getHours() + 2 };
  const startTime = new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour).getTime();
  const times = {
    start: new Date(startTime).toISOString(),
    end: new Date(startTime + 2 * HOUR_MS).toISOString(),
  };
  const isDone = shoot.fields.state === 'done';

  const itemChanges = listLines(DEMO_KITS[shoot.kit]).flatMap(({ gearKey, line }) => {
    const gear = DEMO_GEAR[gearKey];
    const flag = shoot.flags?.[gearKey];
    const highValue = 'highValue' in gear;
    const packed = isDone || (shoot.packed?.includes(gearKey) ?? false);
    const item = createChange('shootItem', randomUUID(), {
      ...line,
      shootId,
      nameSnapshot: gear.name,
      categorySnapshot: gear.category,
      highValue,
      packed,
      verifyResult: packed && highValue ? 'match' : 'none',
      ...(isDone && { wrapResult: flag?.kind ?? 'returned', wrapNote: flag?.note ?? null }),
    });
    if (!flag) return [item];
    return [
      item,
      createChange('flagEvent', randomUUID(), {
        ...flag,
        gearId: line.gearId,
        shootId,
        shootTitleSnapshot: shoot.fields.title,
        at: times.end,
      }),
    ];
  });
  return [
    createChange('shoot', shootId, { ...shoot.fields, ...times, kitIds: [getDemoId(shoot.kit)] }),
    ...itemChanges,
  ];
}

export const createDemoChanges = (now: Date) => [
  ...Object.entries(DEMO_GEAR).map(([gearKey, gear]) => createChange('gearItem', getDemoId(gearKey), gear)),
  ...Object.entries(DEMO_KITS).flatMap(([kitKey, kit]) => createKitChanges(getDemoId(kitKey), kit)),
  ...DEMO_SHOOTS.flatMap((shoot) => createShootChanges(shoot, now)),
];
