import type { SystemServices } from '../SystemServices';

export const systemServices: SystemServices = { liveActivity: null, searchIndex: null };
