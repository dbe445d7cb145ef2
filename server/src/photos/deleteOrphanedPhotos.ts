import type { Dependencies } from '../dependencies.js';

export async function deleteOrphanedPhotos(_dependencies: Dependencies): Promise<void> {}
