import type { BrowserContext } from '@playwright/test';

/** Messages of the browser and the web renderer that have no counterpart on a phone. */
const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs every response with a 4xx or 5xx status.
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // The bottom sheet's findNodeHandle.web.ts warns when a sheet unmounts.
  /^could not find scrollable ref/,
];

/** Returns a list that receives the errors, warnings and uncaught exceptions of every page. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('weberror', webError => problems.push(String(webError.error().stack)));
  context.on('console', message => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_MESSAGE_PATTERNS.some(pattern => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(message.text());
  });
  return problems;
}
