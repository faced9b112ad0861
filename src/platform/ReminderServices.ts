// TODO: implement.
export type ReminderServices = Record<never, never>;
