import {AppError} from '../../domain/core/errors';
import type {EncodedFile} from '../../domain/core/files';
import {PHOTO_QUALITY, PHOTO_MAX_EDGE_PIXELS, type ImageFile} from '../../domain/media/records';

export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function stripDataUriPrefix(dataUri: string): string {
  return dataUri.split(',')[1] ?? '';
}

export function encodeFile(file: File): Promise<EncodedFile> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.addEventListener('load', () =>
      resolve({
        name: file.name,
        contentType: file.type,
        base64: stripDataUriPrefix(reader.result as string),
      }),
    );
    reader.readAsDataURL(file);
  });
}

/** Does what the phone's image picker does with its size and quality options. */
export async function scalePhoto(file: File): Promise<ImageFile> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new AppError('media.notAnImage');
  });
  const scale = Math.min(1, PHOTO_MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return {
    contentType: 'image/webp',
    base64: stripDataUriPrefix(canvas.toDataURL('image/webp', PHOTO_QUALITY)),
  };
}

export function downloadFile({name, contentType, base64}: EncodedFile): void {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([bytes], {type: contentType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
}
