// TODO: implement.
export function ReciteScreen(): null {
  return null;
}
