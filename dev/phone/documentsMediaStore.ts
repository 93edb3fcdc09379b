import BlobUtil from 'react-native-blob-util';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import type {MediaStore} from '../../src/services/types';

function getFilePath(key: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${key}`;
}

/** Keeps photos in the app's documents directory, so only this phone can show them. */
export const documentsMediaStore: MediaStore = {
  async put({contentType, base64}) {
    const key = `${createId()}.${contentType.replace('image/', '')}`;
    await BlobUtil.fs.writeFile(getFilePath(key), base64, 'base64');
    return key;
  },
  async get(key) {
    if (!(await BlobUtil.fs.exists(getFilePath(key)))) {
      throw new AppError('core.notFound');
    }
    return `file://${getFilePath(key)}`;
  },
  remove: key => BlobUtil.fs.unlink(getFilePath(key)),
};
