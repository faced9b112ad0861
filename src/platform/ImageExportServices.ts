// TODO: implement.
export type ImageExportServices = Record<never, never>;
