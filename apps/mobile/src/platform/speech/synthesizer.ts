export interface Utterance {
  text: string;
  voiceId: string;
  /** 1 is the voice's normal rate. */
  rate: number;
}

export interface Synthesizer {
  /** Resolves to the id of an installed Japanese voice. */
  findJapaneseVoice(): Promise<string | null>;
  /** Resolves when the utterance finishes or is stopped. Rejects when the engine fails. */
  speak(utterance: Utterance): Promise<void>;
  stop(): void;
}
