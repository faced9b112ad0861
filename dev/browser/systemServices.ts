import { UNAVAILABLE_SYSTEM_SERVICES, type SystemServices } from '@/platform/SystemServices';

export const systemServices: SystemServices = UNAVAILABLE_SYSTEM_SERVICES;
