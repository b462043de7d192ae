/** A problem in one file. `path` locates the field; it is empty for the file as a whole. */
export interface FieldIssue {
  path: readonly PropertyKey[];
  message: string;
}

export interface ContentIssue extends FieldIssue {
  /** Relative to the content package. */
  file: string;
}

export function attachFile(file: string, issues: readonly FieldIssue[]): ContentIssue[] {
  return issues.map(({ path, message }) => ({ file, path, message }));
}

/** Returns, for example, `levels/01-arrival/01-a.json: tasks[2].id: <message>`. */
export function formatIssue({ file, path, message }: ContentIssue): string {
  const field = path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
  return [file, field, message].filter((part) => part !== '').join(': ');
}
