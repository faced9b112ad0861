// TODO: implement.
export function NotesScreen(): null {
  return null;
}
