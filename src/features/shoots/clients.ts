import type { Kit, RecordReader } from '../records/types';
import { compareNames } from '../text/text';

const MAX_SUGGESTION_COUNT = 3;

const foldClientName = (name: string | null) => name?.trim().toLowerCase() ?? '';

export const isKitForClient = (kit: Kit, clientName: string | null): boolean =>
  kit.clientName !== null && foldClientName(kit.clientName) === foldClientName(clientName);

/** Returns the distinct client names on kits and shoots. */
export function listClientNames(records: RecordReader): string[] {
  const names = [...records.list('shoot'), ...records.list('kit')].flatMap(
    ({ clientName }) => clientName ?? [],
  );
  return [...new Map(names.map((name) => [foldClientName(name), name])).values()].sort(compareNames);
}

export function suggestClientNames(clientNames: readonly string[], typedText: string): string[] {
  const query = foldClientName(typedText);
  if (query === '') return [];
  return clientNames
    .filter((name) => name !== typedText && foldClientName(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
