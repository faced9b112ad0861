// TODO: implement.
export function SystemIntegration(): null {
  return null;
}
