// TODO: implement.
export function WidgetGuideScreen(): null {
  return null;
}
