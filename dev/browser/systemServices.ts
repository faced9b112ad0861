import type { SystemServices } from '@/platform/SystemServices';

export const systemServices: SystemServices = { liveActivity: null, searchIndex: null };
