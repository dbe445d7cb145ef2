import { useState } from 'react';
import type { RecordReader } from '../features/records/types';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/**
 * Fixes, when an editor opens, the id that it saves to and the draft that it starts from. A fixed id
 * makes a double tap on Save create one record.
 */
export function useEditor<Draft>(
  existingId: string | undefined,
  getInitialDraft: (records: RecordReader) => Draft,
) {
  const { createId } = useServices();
  const { records } = useAccount().store;
  const [editor] = useState(() => ({
    id: existingId ?? createId(),
    isNew: existingId === undefined,
    initialDraft: getInitialDraft(records),
  }));
  return editor;
}
