// TODO: implement.
export function AcademyScreen(): null {
  return null;
}
