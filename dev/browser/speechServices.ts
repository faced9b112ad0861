import type { SpeechServices } from '@/platform/SpeechServices';

export const speechServices: SpeechServices = {};
