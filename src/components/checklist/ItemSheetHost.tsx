import { type ComponentType, createContext, type ReactNode, useContext, useState } from 'react';
import type { ShootItem } from '../../features/records/types';
import { useRecords } from '../../hooks/useRecords';

export type ItemSheetProps = { item: ShootItem; onClose(): void };

const OpenItemSheetContext = createContext<((itemId: string) => void) | null>(null);

export function useOpenItemSheet(): (itemId: string) => void {
  const openItemSheet = useContext(OpenItemSheetContext);
  if (!openItemSheet) throw new Error('useOpenItemSheet() needs an ItemSheetHost');
  return openItemSheet;
}

type Props = { ItemSheet: ComponentType<ItemSheetProps>; children: ReactNode };

/** Holds the sheet that a checklist's rows open. A row cannot hold it, because the list recycles rows. */
export const ItemSheetHost = ({ ItemSheet, children }: Props) => {
  const [itemId, setItemId] = useState<string>();
  const item = useRecords((records) => (itemId ? records.get('shootItem', itemId) : undefined));
  return (
    <OpenItemSheetContext value={setItemId}>
      {children}
      {item && <ItemSheet key={item.id} item={item} onClose={() => setItemId(undefined)} />}
    </OpenItemSheetContext>
  );
};
