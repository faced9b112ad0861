import type { SpeechServices } from '../SpeechServices';

export const speechServices: SpeechServices = {};
