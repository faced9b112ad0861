// TODO: implement.
export function UsageGuideScreen(): null {
  return null;
}
