import { afterAll, it } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../support/test-server';
import { assertServerHasNoOrphanFile } from './invariants';
import { runScenario } from './run-scenario';
import { generateScenario } from './scenario-generator';

const { SIMULATION_RUN_COUNT, SIMULATION_FIRST_SEED } = z
  .object({
    SIMULATION_RUN_COUNT: z.coerce.number().int().min(1).default(15),
    SIMULATION_FIRST_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);
const seeds = Array.from(
  { length: SIMULATION_RUN_COUNT },
  (_, index) => SIMULATION_FIRST_SEED + index,
);

const api = await startTestServer();
afterAll(api.stop);

it.each(seeds)('loses and duplicates nothing with seed %i', seed =>
  runScenario(api, generateScenario(seed)),
);

it('leaves no orphan file on the server', () => assertServerHasNoOrphanFile(api));
