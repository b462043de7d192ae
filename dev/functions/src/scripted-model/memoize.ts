/** Caches `compute` by its arguments. The cache is unbounded, which suits a dev server. */
export function memoize<Result>(
  compute: (...texts: [string, string?]) => Result,
): (...texts: [string, string?]) => Result {
  const results = new Map<string, Result>();
  return (...texts) => {
    const key = texts.join('\n');
    const result = results.get(key) ?? compute(...texts);
    results.set(key, result);
    return result;
  };
}
