import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { formatLocalDate, type LocalDate } from '@/platform/localDate';
import type { WidgetName, WidgetTimelineEntry } from '@/platform/widgetTypes';

import { createExpiredContent, loadWidgetContent, type WidgetContext } from './widgetContent';

/** WidgetKit renders a whole timeline at once, under a memory limit, which bounds `dayCount`. */
const SCHEDULES: Record<WidgetName, { dayCount: number; expires: boolean }> = {
  DailyWidget: { dayCount: 60, expires: true },
  TriviaWidget: { dayCount: 60, expires: true },
  MineWidget: { dayCount: 1, expires: false },
  // A streak that is not continued becomes 0 at the second midnight.
  ProgressWidget: { dayCount: 3, expires: false },
};

/** Returns one entry for each local midnight from the start of `today`. */
export async function loadWidgetTimeline(
  context: WidgetContext,
  name: WidgetName,
  today: LocalDate,
): Promise<WidgetTimelineEntry[]> {
  const { dayCount, expires } = SCHEDULES[name];
  const entries: WidgetTimelineEntry[] = [];
  let date = parseISO(today);
  while (entries.length < dayCount) {
    entries.push({ date, content: await loadWidgetContent(context, name, formatLocalDate(date)) });
    date = startOfDay(addDays(date, 1));
  }
  if (expires) entries.push({ date, content: createExpiredContent(context, name) });
  return entries;
}
