import type { Dependencies } from '../dependencies.js';

export async function unlinkCalendar(_dependencies: Dependencies, _ownerId: string): Promise<void> {}
