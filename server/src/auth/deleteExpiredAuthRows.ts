import type { Dependencies } from '../dependencies.js';

export async function deleteExpiredAuthRows(_dependencies: Dependencies): Promise<void> {}
