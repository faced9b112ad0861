import type { ImageExportServices } from '../ImageExportServices';

export const imageExportServices: ImageExportServices = {};
