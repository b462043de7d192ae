export interface Clock {
  now(): Date;
  /** Calls `listener` whenever the displayed time may have changed. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
