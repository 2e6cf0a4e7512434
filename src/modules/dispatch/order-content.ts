import {
  orderContentSchema,
  type Order,
  type OrderContent,
  type StopInput,
} from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';

export type LegInput = OrderContent['legs'][number];

/** The order that the editor was opened with. A new order has none. */
export interface EditorSource {
  mode: 'edit' | 'duplicate';
  order: Order;
}

/** -1 moves towards the start of the order, 1 towards its end. */
type MoveOffset = -1 | 1;

export function createEmptyLeg(): LegInput {
  return { id: createUuid(), stops: [] };
}

/** A copy under new ids. It has no past date, and does not go back to a driver who rejected it. */
function duplicateContent(order: Order, today: string): OrderContent {
  const content = orderContentSchema.parse(order);
  return {
    ...content,
    plannedDate: order.plannedDate < today ? today : order.plannedDate,
    driverId: order.status === 'rejected' ? null : order.driverId,
    legs: content.legs.map(leg => ({
      id: createUuid(),
      stops: leg.stops.map(stop => ({ ...stop, id: createUuid() })),
    })),
  };
}

export function createInitialContent(
  source: EditorSource | undefined,
  today: string,
): OrderContent {
  if (source?.mode === 'edit') return orderContentSchema.parse(source.order);
  if (source?.mode === 'duplicate') return duplicateContent(source.order, today);
  return {
    customerName: '',
    cargoNote: '',
    plannedDate: today,
    driverId: null,
    legs: [createEmptyLeg()],
  };
}

export function moveItem<Item>(items: Item[], index: number, offset: MoveOffset): Item[] {
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

function updateStops(
  legs: LegInput[],
  legIndex: number,
  getNextStops: (stops: StopInput[]) => StopInput[],
): LegInput[] {
  return legs.map((leg, index) =>
    index === legIndex ? { ...leg, stops: getNextStops(leg.stops) } : leg,
  );
}

/** Replaces the leg's stop that has the same id, or else appends `stop` to the leg. */
export function upsertStop(legs: LegInput[], legIndex: number, stop: StopInput): LegInput[] {
  return updateStops(legs, legIndex, stops =>
    stops.some(({ id }) => id === stop.id)
      ? stops.map(existingStop => (existingStop.id === stop.id ? stop : existingStop))
      : [...stops, stop],
  );
}

export function removeStop(legs: LegInput[], legIndex: number, stop: StopInput): LegInput[] {
  return updateStops(legs, legIndex, stops => stops.filter(({ id }) => id !== stop.id));
}

/** From either end of its leg, `stop` moves into the adjacent leg, which must exist. */
export function moveStop(
  legs: LegInput[],
  legIndex: number,
  stop: StopInput,
  offset: MoveOffset,
): LegInput[] {
  const legStops = legs[legIndex]?.stops ?? [];
  const stopIndex = legStops.findIndex(({ id }) => id === stop.id);
  if (legStops[stopIndex + offset])
    return updateStops(legs, legIndex, stops => moveItem(stops, stopIndex, offset));

  return updateStops(removeStop(legs, legIndex, stop), legIndex + offset, stops =>
    offset === 1 ? [stop, ...stops] : [...stops, stop],
  );
}
