// TODO: implement.
export function TracerScreen(): null {
  return null;
}
