import type { ImageExportServices } from '@/platform/ImageExportServices';

export const imageExportServices: ImageExportServices = {};
