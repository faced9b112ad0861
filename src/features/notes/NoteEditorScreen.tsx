// TODO: implement.
export function NoteEditorScreen(): null {
  return null;
}
