// TODO: implement.
export function CreditsScreen(): null {
  return null;
}
