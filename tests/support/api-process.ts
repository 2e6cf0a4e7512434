import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface ApiProcess {
  baseUrl: string;
  /** Returns to the initial data, faster than a new process does. It changes `baseUrl`. */
  resetData(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs `startTestServer` in a child process, outside the module loaders of Jest and Playwright. */
export async function startApiProcess({ isSeeded = false } = {}): Promise<ApiProcess> {
  const child = fork(path.join(__dirname, 'api-process-main.ts'), isSeeded ? ['--seed'] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const exitPromise = once(child, 'exit');

  async function receiveBaseUrl(): Promise<string> {
    const [result] = await Promise.race([once(child, 'message'), exitPromise]);
    if (typeof result !== 'string') throw new Error(`the API process exited with code ${result}`);
    return result;
  }

  const api: ApiProcess = {
    baseUrl: await receiveBaseUrl(),
    async resetData() {
      child.send('reset');
      api.baseUrl = await receiveBaseUrl();
    },
    async stop() {
      child.disconnect();
      await exitPromise;
    },
  };
  return api;
}
