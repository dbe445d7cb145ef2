import { deviceFiles, deleteSharedFiles } from './deviceFiles';

export type PickedFile = {
  name: string;
  /** `null` if the file is larger than `maxByteCount`. Such a file is not read. */
  bytes: Uint8Array | null;
};

/** The share methods resolve when the share sheet closes, also if the user cancels it. */
export type Files = {
  /** Resolves with `null` if the user cancels. */
  pickFile(options: { mimeTypes: string[]; maxByteCount: number }): Promise<PickedFile | null>;
  shareText(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Renders `html` to a PDF on the device. Its images must be data URIs. */
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
};

export type FileServices = { files: Files };

export function createDeviceFileServices(): FileServices {
  // The system can end the app while a share sheet is open.
  deleteSharedFiles();
  return { files: deviceFiles };
}
