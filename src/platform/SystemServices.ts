// TODO: implement.
export type SystemServices = Record<never, never>;
