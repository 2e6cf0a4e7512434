import { HOUR_MS, MAX_EXPENSE_AMOUNT } from '@kilopost/domain';
import fc from 'fast-check';
import { DELIVERY, PICKUP } from '../support/api-orders';
import { NETWORK_FAULTS } from './network-faults';
import { STORAGE_FAULTS } from './storage-faults';

const STEP_COUNT = 400;

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Selects among whatever exists when the step runs; see `pickElement`. */
const choice = fc.nat(999);

function defineStep<const Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map(values => ({ kind, ...values })) };
}

const expenseFields = {
  choice,
  amount: fc.integer({ min: 1, max: MAX_EXPENSE_AMOUNT }),
  receiptChange: fc.constantFrom('capture', 'keep', 'remove'),
};

const stepArbitrary = fc.oneof(
  // The driver
  defineStep(130, 'advanceTrip', { choice }),
  defineStep(15, 'reviseEvidence', { choice }),
  defineStep(35, 'createExpense', expenseFields),
  defineStep(35, 'updateExpense', expenseFields),
  defineStep(10, 'deleteExpense', { choice }),
  defineStep(20, 'correctExpense', expenseFields),
  defineStep(8, 'retryOrder', {}),
  defineStep(4, 'discardItem', { choice }),
  defineStep(90, 'syncNow', {}),
  defineStep(12, 'switchUser', { choice }),
  // The network and the phone
  defineStep(450, 'deliverRequest', { choice, fault: fc.constant(null) }),
  defineStep(90, 'deliverRequest', { choice, fault: fc.constantFrom(...NETWORK_FAULTS) }),
  defineStep(12, 'expireAccessTokens', {}),
  defineStep(35, 'injectStorageFault', {
    fault: fc.constantFrom(...STORAGE_FAULTS),
    writeOffset: fc.nat(5),
  }),
  defineStep(8, 'killApp', {}),
  defineStep(15, 'setClockOffset', { offsetMs: fc.constantFrom(0, 3 * HOUR_MS, -3 * HOUR_MS) }),
  // The dispatcher
  defineStep(20, 'reviewExpense', { choice, isApproved: fc.boolean() }),
  defineStep(1, 'cancelOrder', {}),
);

const minPhotos = fc.nat(2);
const legArbitrary = fc
  .tuple(fc.record({ minPhotos }), fc.record({ minPhotos, signatureRequired: fc.boolean() }))
  .map(([pickup, delivery]) => ({
    stops: [
      { ...PICKUP, ...pickup },
      { ...DELIVERY, ...delivery },
    ],
  }));
const tripArbitrary = fc.record({ legs: fc.array(legArbitrary, { minLength: 1, maxLength: 2 }) });

/** Two drivers share one phone, and each has one trip. */
const scenarioArbitrary = fc.record({
  trips: fc.tuple(tripArbitrary, tripArbitrary),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

export type Step = ValueOf<typeof stepArbitrary>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;

export function generateScenario(seed: number): Scenario {
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0];
}
