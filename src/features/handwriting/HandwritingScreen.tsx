// TODO: implement.
export function HandwritingScreen(): null {
  return null;
}
