import type { Dependencies } from '../dependencies.js';

export async function deleteAccountPhotoFiles(_dependencies: Dependencies, _ownerId: string): Promise<void> {}
