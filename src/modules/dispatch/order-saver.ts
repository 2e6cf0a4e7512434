import { orderContentSchema, type Order, type OrderContent } from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';
import type { DispatchRepository } from './dispatch.repository';

export type SaveIntent = 'draft' | 'assign';

type SaveResult =
  | { isSaved: true; order: Order }
  /** `storedOrder` is what the server holds instead; null when the draft was deleted. */
  | { isSaved: false; storedOrder: Order | null };

interface OrderSaver {
  saveOrder: (content: OrderContent, intent: SaveIntent) => Promise<SaveResult>;
  /** Lets the next save replace `storedOrder`, once the dispatcher has seen it. */
  allowOverwrite: (storedOrder: Order | null) => void;
}

/** Equal for equal content, because the schema fixes the keys and their order. */
function serializeContent(content: OrderContent | null): string {
  return JSON.stringify(content && orderContentSchema.parse(content));
}

/**
 * Saves the one order of an editor: `draft`, or a new order when `draft` is null.
 * A request without a response may have been applied, so a save starts from what the server holds.
 * Content that this editor neither loaded nor sent is another dispatcher's, and is a conflict.
 */
export function createOrderSaver(repository: DispatchRepository, draft: Order | null): OrderSaver {
  const orderId = draft?.id ?? createUuid();
  const knownContents = new Set([serializeContent(draft)]);
  let mayExistOnServer = draft !== null;

  async function saveOrder(content: OrderContent, intent: SaveIntent): Promise<SaveResult> {
    const storedOrder = mayExistOnServer ? await repository.findOrder(orderId) : null;
    if (storedOrder && storedOrder.status !== 'draft') {
      const isAlreadyAssigned =
        intent === 'assign' &&
        storedOrder.status !== 'cancelled' &&
        serializeContent(storedOrder) === serializeContent(content);
      return isAlreadyAssigned
        ? { isSaved: true, order: storedOrder }
        : { isSaved: false, storedOrder };
    }
    if (!knownContents.has(serializeContent(storedOrder))) return { isSaved: false, storedOrder };

    mayExistOnServer = true;
    knownContents.add(serializeContent(content));
    const savedDraft = storedOrder
      ? await repository.updateDraft(storedOrder, content)
      : await repository.createDraft(orderId, content);
    const order = intent === 'assign' ? await repository.assignOrder(savedDraft) : savedDraft;
    return { isSaved: true, order };
  }

  return {
    saveOrder,
    allowOverwrite: storedOrder => knownContents.add(serializeContent(storedOrder)),
  };
}
