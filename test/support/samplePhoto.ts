import type {ImageFile} from '../../domain/media/records';

/** A 1 × 1 pixel PNG. */
export const SAMPLE_PHOTO: ImageFile = {
  contentType: 'image/png',
  base64:
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12OQt+oEAAFeAOOdfiNoAAAAAElFTkSuQmCC',
};
