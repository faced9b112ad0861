export interface Voice {
  id: string;
  /** `null` when the platform has only a technical identifier. */
  name: string | null;
  languageTag: string;
  quality: 'low' | 'normal' | 'enhanced';
}

export interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
}

interface UtteranceCallbacks {
  onStart: () => void;
  onDone: () => void;
  onStopped: () => void;
  onError: () => void;
}

export interface SpeechSynthesizer {
  /** Returns the voices that work offline. The promise may never settle. */
  listVoices: () => Promise<Voice[]>;
  /** Queues `utterance`. A callback may arrive after `cancelUtterances`, or never. */
  enqueueUtterance: (utterance: Utterance, callbacks: UtteranceCallbacks) => void;
  cancelUtterances: () => void;
}

export interface LockScreenMetadata {
  title: string;
  subtitle: string;
}

export type RemoteCommand = 'play' | 'pause';

/** Keeps speech audible in silent mode and in the background, and shows the lock-screen controls. */
export interface AudioSession {
  /** Activates the session, or updates the metadata of an active one. Rejects if it is refused. */
  activateSession: (metadata: LockScreenMetadata) => Promise<void>;
  pauseSession: () => void;
  releaseSession: () => void;
  /** Reports lock-screen commands and interruptions, such as a call. Returns the unsubscribe function. */
  subscribeToCommands: (listener: (command: RemoteCommand) => void) => () => void;
  /** Starts a timer that also fires in the background during playback. Returns the cancel function. */
  startTimer: (callback: () => void, durationMs: number) => () => void;
}

export interface SpeechServices {
  audioSession: AudioSession;
  synthesizer: SpeechSynthesizer;
  openVoiceSettings: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => void;
}
