// TODO: implement.
export function DataHubScreen(): null {
  return null;
}
