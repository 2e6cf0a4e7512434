import { useRef, useState } from 'react';

export interface AsyncTask<Arguments extends unknown[] = []> {
  /** Never rejects. A call is ignored while an earlier one is running, so a double tap acts once. */
  runTask: (...taskArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  /** What the latest run threw, or null. */
  error: unknown;
}

export function useAsyncTask<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): AsyncTask<Arguments> {
  // A second tap can arrive before the state update of the first has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await task(...taskArguments);
    } catch (taskError) {
      setError(taskError);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runTask, isRunning, error };
}
