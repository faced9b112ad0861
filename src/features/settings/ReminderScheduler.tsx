// TODO: implement.
export function ReminderScheduler(): null {
  return null;
}
