import { LIMITS } from '../../services/api/generated/constants';
import { getImportedShootId } from '../records/naturalIds';
import type { RecordChange, RecordReader } from '../records/types';
import { createShoot } from '../shoots/shootChanges';
import { mergeKitLines } from '../shoots/shootDraft';
import { extractAccessCode } from './accessCode';
import {
  type CalendarEvent,
  fitText,
  getEventAddress,
  getEventSnapshot,
  getEventTimes,
  getEventTitle,
} from './calendarEvent';

export type ImportOptions = { kitId: string | null; movesAccessCode: boolean };

/** Creates the event's shoot. Returns no change if the shoot exists. */
export function importEvent(
  records: RecordReader,
  userId: string,
  event: CalendarEvent,
  { kitId, movesAccessCode }: ImportOptions,
): RecordChange[] {
  const shootId = getImportedShootId(userId, event.id);
  if (records.get('shoot', shootId)) return [];

  const kitIds = kitId !== null && records.get('kit', kitId) ? [kitId] : [];
  const accessCode = movesAccessCode ? extractAccessCode(event.description ?? '') : null;
  const draft = {
    title: getEventTitle(event),
    clientName: null,
    ...getEventTimes(event),
    address: getEventAddress(event),
    lockboxCode: accessCode?.lockboxCode ?? null,
    notes: fitText(accessCode?.maskedText ?? event.description, LIMITS.notesLength),
    kitIds,
    lines: mergeKitLines(records, kitIds),
  };
  return createShoot(records, shootId, draft, {
    calendarEventId: event.id,
    calendarEventSnapshot: getEventSnapshot(event),
  });
}
