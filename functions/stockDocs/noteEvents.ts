import type {CollectionName} from '../../domain/registry/records';
import type {StockDoc, StockDocStatus} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';

type NoteState = StockDocStatus | 'reversed';

/** A note's move to a new state. */
export interface NoteEvent {
  state: NoteState;
  note: StockDoc;
  /** Undefined for a new note. */
  previous: StockDoc | undefined;
  sourceId: string;
}

/** What a source's history says when one of its documents enters each state. */
export const SOURCE_HISTORY_EVENTS = {
  pending: 'stockDocs.noteSent',
  approved: 'stockDocs.noteApproved',
  rejected: 'stockDocs.noteRejected',
  withdrawn: 'stockDocs.noteWithdrawn',
  reversed: 'stockDocs.noteReversed',
} as const;

function getNoteState(note: StockDoc): NoteState {
  return note.reversal ? 'reversed' : note.status;
}

/** Creates a trigger for the notes of one source collection. It also records each event in the source's history. */
export function createNoteTrigger(
  sourceCollection: CollectionName,
  handleEvent: (context: CompanyContext, event: NoteEvent) => Promise<void>,
): Trigger<'stockDocs'> {
  return async (context, {before: previous, after: note}) => {
    if (note?.source?.collection !== sourceCollection) {
      return;
    }
    const state = getNoteState(note);
    if (previous && getNoteState(previous) === state) {
      return;
    }
    const sourceId = note.source.id;
    addHistory(context, sourceCollection, sourceId, SOURCE_HISTORY_EVENTS[state], {
      number: note.number,
    });
    await handleEvent(context, {state, note, previous, sourceId});
  };
}
