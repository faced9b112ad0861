// TODO: implement.
export function StudyScreen(): null {
  return null;
}
