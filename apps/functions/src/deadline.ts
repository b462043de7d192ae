/** After `timeoutMs`, rejects with the result of `createError` and aborts the signal of `run`. */
export async function runWithDeadline<Result>(
  run: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(createError());
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([deadline, run(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
