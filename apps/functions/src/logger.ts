type LogFields = Record<string, unknown>;

/** `fields` must not contain learner text, tokens or receipts. */
export interface Logger {
  info(message: string, fields?: LogFields): void;
  warn(message: string, fields?: LogFields): void;
  error(message: string, fields?: LogFields): void;
}
