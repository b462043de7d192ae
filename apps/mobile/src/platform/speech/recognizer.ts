export type RecognitionFailure = 'permission-denied' | 'unavailable' | 'no-speech' | 'interrupted';

export interface RecognitionResult {
  /** What was recognized before the end, also after a failure. May be empty. */
  transcript: string;
  failure: RecognitionFailure | null;
}

export interface RecognitionRequest {
  /** Phrases that the speaker is likely to say. */
  contextualStrings: readonly string[];
  onInterimTranscript(transcript: string): void;
}

export interface Recognition {
  /** Never rejects. */
  result: Promise<RecognitionResult>;
  /** Stops recording and waits for the final transcript. */
  stop(): void;
  /** Ends at once, with no failure. */
  abort(): void;
}

/** Japanese speech recognition that runs on the device only. */
export interface Recognizer {
  startRecognition(request: RecognitionRequest): Recognition;
}
