import {useQueryClient} from '@tanstack/react-query';
import {doc, runTransaction, type FirestoreError} from 'firebase/firestore';
import {AppError} from '../../domain/core/errors';
import type {Reminder, Task} from '../../domain/tasks/records';
import {useServices} from '../services/ServicesContext';
import {useCaller} from '../store/MemberContext';

interface InboxWrites {
  completeFreeTask: (id: string) => Promise<void>;
  markReminderRead: (id: string) => Promise<void>;
}

/** The two inbox writes that the security rules allow their owner to make directly. */
export function useInboxWrites(): InboxWrites {
  const {firestore} = useServices().firebase;
  const {company, user} = useCaller();
  const queryClient = useQueryClient();

  function updateOwnDocument(
    collection: 'tasks' | 'reminders',
    id: string,
    changes: Partial<Task | Reminder>,
  ): Promise<void> {
    const reference = doc(firestore, 'companies', company.id, collection, id);
    return runTransaction(firestore, async transaction => {
      const {version} = (await transaction.get(reference)).data() as Task | Reminder;
      transaction.update(reference, {...changes, version: version + 1});
    }).catch((error: FirestoreError) => {
      // The rules deny a document that has just been withdrawn, completed or reassigned.
      throw new AppError(error.code === 'permission-denied' ? 'core.conflict' : 'core.offline');
    });
  }

  return {
    completeFreeTask: id =>
      updateOwnDocument('tasks', id, {
        status: 'done',
        completedAt: Date.now(),
        completedById: user.id,
      }).finally(() => queryClient.invalidateQueries()),
    markReminderRead: id => updateOwnDocument('reminders', id, {isRead: true}),
  };
}
