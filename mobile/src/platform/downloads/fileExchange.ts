import type { PickedFile } from '@spokeway/core/downloads/deviceServices';
import type { Download } from '@spokeway/core/downloads/download';

/** The system's document picker and share sheet. */
export interface FileExchange {
  /** Resolves to null when the user cancels. */
  pickGpxFile(): Promise<PickedFile | null>;
  /** Also resolves when the user cancels. */
  shareGpxFile(file: Pick<Download, 'fileName' | 'fileUri'>): Promise<void>;
}
