import type { RootParamList } from '@/routes/params';
import { listSurnameNotes } from '@/user-data/notes';
import { deleteRecords, putRecords, type UserData } from '@/user-data/userData';

import { splitNoteText } from './splitNoteText';

/** Identifies the notes that one open editor writes. */
export interface NoteDraft {
  /** The prefix of the ids of the notes that hold the text beyond MAX_NOTE_LENGTH. */
  id: string;
  noteId: string;
  surnameId: number;
  initialText: string;
}

/** `draftId` must be a new unique id. It also becomes the id of a new note. */
export function createNoteDraft(
  { notes }: UserData,
  { surnameId, noteId }: RootParamList['NoteEditor'],
  draftId: string,
): NoteDraft {
  const surnameNotes = listSurnameNotes(notes, surnameId);
  const note = surnameNotes.find(({ id }) => id === noteId) ?? surnameNotes[0];
  return { id: draftId, noteId: note?.id ?? draftId, surnameId, initialText: note?.body ?? '' };
}

/** Returns the ids of the stored notes that hold the text of `draft`. */
export function listDraftNoteIds({ notes }: UserData, draft: NoteDraft): string[] {
  return [...notes.keys()].filter((id) => id === draft.noteId || id.startsWith(draft.id));
}

/** Stores all of `text`: what exceeds MAX_NOTE_LENGTH continues in further notes. */
export function saveNoteDraft(
  data: UserData,
  draft: NoteDraft,
  text: string,
  now: number,
): UserData {
  const notes = splitNoteText(text).map((body, index) => ({
    id: index === 0 ? draft.noteId : `${draft.id}-${index}`,
    surnameId: draft.surnameId,
    body,
    // Notes are listed newest first, so decreasing times keep the parts in reading order.
    editedAt: now - index,
  }));
  const noteIds = new Set(notes.map(({ id }) => id));
  const obsoleteIds = listDraftNoteIds(data, draft).filter((id) => !noteIds.has(id));
  const result = putRecords(data, 'notes', notes, now);
  return obsoleteIds.length > 0 ? deleteRecords(result, 'notes', obsoleteIds, now) : result;
}
