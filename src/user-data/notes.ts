import type { Records } from './records';
import type { UserData } from './userData';

export type Note = Records['notes'];

/** Returns `notes` with the most recently edited first. */
export function sortNotes(notes: Iterable<Note>): Note[] {
  return [...notes].sort(
    (first, second) => second.editedAt - first.editedAt || (first.id < second.id ? -1 : 1),
  );
}

/** A merge, an undo or an over-length text can leave several notes for one surname. */
export function listSurnameNotes(notes: UserData['notes'], surnameId: number): Note[] {
  return sortNotes([...notes.values()].filter((note) => note.surnameId === surnameId));
}
