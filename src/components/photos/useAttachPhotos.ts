import type {ImageFile} from '../../../domain/media/records';
import type {RecordLink} from '../../../domain/registry/records';
import {useFlushOutbox} from '../../cache/useOutbox';
import {useLocalData} from '../../store/MemberContext';

/** Returns a function that stores photos on the phone and uploads them to `target` in the background. */
export function useAttachPhotos(): (
  target: RecordLink,
  files: readonly ImageFile[],
  tag?: string,
) => Promise<void> {
  const {outbox} = useLocalData();
  const flushOutbox = useFlushOutbox();
  return async (target, files, tag = '') => {
    for (const file of files) {
      await outbox.addPhoto({file, target, tag});
    }
    void flushOutbox();
  };
}
