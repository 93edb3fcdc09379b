import {AppError} from './errors';

/** A file as it travels between the server, the app and the platform's share and picker sheets. */
export interface EncodedFile {
  name: string;
  contentType: string;
  base64: string;
}

export const BYTES_PER_MEGABYTE = 1_000_000;

export function assertFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new AppError('core.fileTooLarge', {limit: maxBytes / BYTES_PER_MEGABYTE});
  }
}
