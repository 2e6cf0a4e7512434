import { canCancelOrder } from '@kilopost/domain';
import {
  approveExpense,
  cancelOrder,
  fetchOrder,
  rejectExpense,
  signIn,
  type ApiSession,
} from '../../dev/api-client';
import { createDispatcher, createUser } from '../support/api-accounts';
import { createAssignedOrder } from '../support/api-orders';
import type { TestServer } from '../support/test-server';
import { assertServerHasNoOrphanFile, assertTripInvariants } from './invariants';
import { FaultyNetwork } from './network-faults';
import { pickElement } from './pick-element';
import type { Scenario, Step } from './scenario-generator';
import { SimulatedDriver } from './simulated-driver';
import { SimulatedPhone } from './simulated-phone';

/** More than the longest generated trip needs. */
const MAX_TRIP_ACTION_COUNT = 30;

interface Simulation {
  dispatcher: ApiSession;
  network: FaultyNetwork;
  phone: SimulatedPhone;
  drivers: SimulatedDriver[];
}

async function startSimulation(api: TestServer, { trips }: Scenario): Promise<Simulation> {
  const dispatcher = await createDispatcher(api);
  const network = new FaultyNetwork(api.baseUrl);
  const phone = new SimulatedPhone(network);
  const drivers: SimulatedDriver[] = [];
  for (const trip of trips) {
    const account = await createUser(api);
    const session = await signIn(api, account);
    const { order } = await createAssignedOrder({ dispatcher, driver: session }, trip);
    drivers.push(new SimulatedDriver(account, order, phone));
    await phone.storage.services.tokenStorage.writeEntry(JSON.stringify(session));
  }
  await phone.launchApp();
  return { dispatcher, network, phone, drivers };
}

function getSignedInDriver({ drivers, phone }: Simulation): SimulatedDriver {
  return drivers.filter(driver => driver.account.id === phone.userId)[0];
}

async function executeStep(simulation: Simulation, step: Step): Promise<void> {
  const { dispatcher, network, phone, drivers } = simulation;
  const driver = getSignedInDriver(simulation);
  const orderId = driver.assignedOrder.id;

  switch (step.kind) {
    case 'deliverRequest':
      return phone.runInApp(await network.forwardRequest(step.choice, step.fault));
    case 'expireAccessTokens':
      return network.expireAccessTokens();
    case 'injectStorageFault':
      return phone.appProcess.injectStorageFault(step.fault, step.writeOffset);
    case 'killApp':
      return phone.restartApp();
    case 'setClockOffset':
      phone.clockOffsetMs = step.offsetMs;
      return;
    case 'syncNow':
      return phone.runInApp(phone.sync.syncNow);
    case 'switchUser':
      return phone.switchUser(
        await signIn(dispatcher, drivers[step.choice % drivers.length].account),
      );
    case 'cancelOrder':
      if (canCancelOrder(await fetchOrder(dispatcher, orderId)))
        await cancelOrder(dispatcher, orderId);
      return;
    case 'reviewExpense': {
      const { expenses } = await fetchOrder(dispatcher, orderId);
      const expense = pickElement(
        expenses.filter(({ status }) => status === 'pending'),
        step.choice,
      );
      if (!expense) return;
      if (step.isApproved) await approveExpense(dispatcher, expense);
      else await rejectExpense(dispatcher, expense, 'Not a trip expense');
      return;
    }
    default:
      return phone.runInApp(() => driver.performStep(step));
  }
}

/** A driver reopens an app that was killed, and signs in again when the session has expired. */
async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const { dispatcher, phone } = simulation;
  await executeStep(simulation, step);
  if (!phone.isSignedIn())
    await phone.switchUser(await signIn(dispatcher, getSignedInDriver(simulation).account));
  if (phone.appProcess.isKilled) await phone.restartApp();
  getSignedInDriver(simulation).observeQueue();
}

async function restartAndDrain(simulation: Simulation): Promise<void> {
  await runStep(simulation, { kind: 'killApp' });
  while (simulation.network.hasHeldRequests())
    await runStep(simulation, { kind: 'deliverRequest', choice: 0, fault: null });
}

/** Without further faults, drives what is left of the trip and drains the queue. */
async function finishTrip(simulation: Simulation, driverIndex: number): Promise<void> {
  await runStep(simulation, { kind: 'switchUser', choice: driverIndex });
  await restartAndDrain(simulation);
  for (let actionCount = 0; actionCount < MAX_TRIP_ACTION_COUNT; actionCount++)
    await runStep(simulation, { kind: 'advanceTrip', choice: 1 });
  await restartAndDrain(simulation);
  // The uploaded files are removed at the next start.
  await restartAndDrain(simulation);
}

export async function runScenario(api: TestServer, scenario: Scenario): Promise<void> {
  const simulation = await startSimulation(api, scenario);
  const { dispatcher, phone, drivers } = simulation;
  for (const step of scenario.steps) await runStep(simulation, step);
  for (const [driverIndex, driver] of drivers.entries()) {
    await finishTrip(simulation, driverIndex);
    await assertTripInvariants(api, dispatcher, driver, phone);
  }
  await assertServerHasNoOrphanFile(api);
}
