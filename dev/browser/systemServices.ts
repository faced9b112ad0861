import type { SystemServices } from '@/platform/SystemServices';

export const systemServices: SystemServices = {};
