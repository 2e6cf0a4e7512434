import { it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../support/test-server';
import { runScenario } from './run-scenario';
import { generateScenario } from './scenario-generator';

const { SIMULATION_RUN_COUNT, SIMULATION_FIRST_SEED } = z
  .object({
    SIMULATION_RUN_COUNT: z.coerce.number().int().min(1).default(20),
    SIMULATION_FIRST_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);
const seeds = Array.from(
  { length: SIMULATION_RUN_COUNT },
  (_, index) => SIMULATION_FIRST_SEED + index,
);

// Each run has its own server, because one would reach its limit of sign-ins per client address.
it.each(seeds)('loses and duplicates nothing with seed %i', async seed => {
  const api = await startTestServer();
  onTestFinished(api.stop);

  await runScenario(api, generateScenario(seed));
});
