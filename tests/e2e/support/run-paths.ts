import { tmpdir } from 'node:os';
import path from 'node:path';

// Concurrent runs must not share a bundle or an output directory. Workers inherit the id from the main process.
const runId = (process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid));

const BUILD_DIRECTORY = path.resolve(__dirname, '../../../build');

export const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'playwright', runId);
export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
export const BUNDLE_PATH = path.join(tmpdir(), `kilopost-preview-${runId}.js`);
