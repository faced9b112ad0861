// TODO: implement.
export function NoteCard(_props: { surnameId: number }): null {
  return null;
}
