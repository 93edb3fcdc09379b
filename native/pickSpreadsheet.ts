import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {AppError} from '../domain/core/errors';
import {assertFileSize, type EncodedFile} from '../domain/core/files';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: providers label CSV files with many different MIME types.
    const [picked] = await pick();
    return picked;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

export async function pickSpreadsheet(maxBytes: number): Promise<EncodedFile | null> {
  const picked = await pickDocument();
  if (!picked) {
    return null;
  }
  assertFileSize(picked.size ?? 0, maxBytes);

  // Android returns a content URI, possibly of a cloud file whose size is known only once it is copied.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('core.fileUnreadable');
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    assertFileSize(Number((await BlobUtil.fs.stat(path)).size), maxBytes);
    return {
      name: picked.name ?? 'import.csv',
      contentType: picked.type ?? '',
      base64: await BlobUtil.fs.readFile(path, 'base64'),
    };
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}
