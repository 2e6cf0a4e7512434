import { rm, writeFile } from 'node:fs/promises';
import { loadConfig, runBuild } from 'metro';
import { executeMaintenanceStatement } from '../../../dev/database';
import {
  BUNDLE_URL,
  METRO_CONFIG_PATH,
  PREVIEW_URL,
  PROJECT_ROOT,
} from '../../../dev/preview/preview-server';
import { findChromiumPath } from './chromium-path';
import { BUNDLE_PATH } from './run-paths';

async function isPreviewRunning(): Promise<boolean> {
  const response = await fetch(`${PREVIEW_URL}/project-root`).catch(() => undefined);
  return (await response?.text()) === PROJECT_ROOT;
}

async function downloadBundle(): Promise<string> {
  const response = await fetch(BUNDLE_URL);
  if (response.ok) return response.text();
  const { message } = await response.json();
  throw new Error(`The preview bundle failed to build: ${message}`);
}

async function buildBundle(): Promise<string> {
  const config = await loadConfig({ config: METRO_CONFIG_PATH });
  const { code } = await runBuild(config, {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    dev: true,
    minify: false,
  });
  return code;
}

/** Bundles once, so that every test of a run loads the same code. Returns the teardown function. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  // A missing prerequisite ends the run here, with one message, instead of failing every test.
  findChromiumPath();
  await executeMaintenanceStatement('select 1');

  const bundle = (await isPreviewRunning()) ? await downloadBundle() : await buildBundle();
  await writeFile(BUNDLE_PATH, bundle);
  return () => rm(BUNDLE_PATH);
}
