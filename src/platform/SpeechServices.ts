// TODO: implement.
export type SpeechServices = Record<never, never>;
