import { FetchError } from '../fetchNoRedirect';

/**
 * Runs `task`, and rejects with `TIMEOUT` after `timeoutMs` or with `CANCELLED` when `signal`
 * aborts, even if `task` never settles. In both cases the signal that `task` received is aborted.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal | undefined,
): Promise<Result> {
  const taskController = new AbortController();
  let rejectEarly: (error: FetchError) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    rejectEarly = reject;
  });

  function interruptTask(error: FetchError): void {
    rejectEarly(error);
    taskController.abort();
  }
  const cancel = () => interruptTask(createCancelledError());

  if (signal?.aborted) throw createCancelledError();
  signal?.addEventListener('abort', cancel);
  const timer = setTimeout(() => {
    interruptTask(new FetchError('TIMEOUT', `The task did not settle within ${timeoutMs} ms.`));
  }, timeoutMs);
  try {
    return await Promise.race([interruption, task(taskController.signal)]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}

function createCancelledError(): FetchError {
  return new FetchError('CANCELLED', 'The signal was aborted.');
}
