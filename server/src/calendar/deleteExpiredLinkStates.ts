import type { Dependencies } from '../dependencies.js';

export async function deleteExpiredLinkStates(_dependencies: Dependencies): Promise<void> {}
