import {
  actionResponseSchema,
  orderPageSchema,
  orderResponseSchema,
  stopListSchema,
  type Order,
  type OrderContent,
  type OrderPage,
  type OrderStatus,
  type StopInput,
} from '@kilopost/domain';
import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { getErrorCode } from '../../core/api-error';
import { emptyResponseSchema, type HttpClient } from '../../core/http-client';
import { useApiClient } from '../../core/session.context';
import { usePagedQuery, type PagedQuery } from '../../shared/query/use-paged-query';
import { useSendWrite } from '../../shared/query/use-send-write';

const SEARCH_DEBOUNCE_MS = 300;

export interface BoardFilters {
  status: OrderStatus | null;
  driverId: string | null;
  plannedDate: string | null;
  searchText: string;
}

export interface DispatchRepository {
  /** Resolves null when the order does not exist. */
  findOrder: (orderId: string) => Promise<Order | null>;
  createDraft: (orderId: string, content: OrderContent) => Promise<Order>;
  updateDraft: (draft: Order, content: OrderContent) => Promise<Order>;
  deleteDraft: (orderId: string) => Promise<unknown>;
  assignOrder: (draft: Order) => Promise<Order>;
  cancelOrder: (orderId: string) => Promise<Order>;
}

async function fetchOrder(
  { sendRequest }: HttpClient,
  orderId: string,
  signal?: AbortSignal,
): Promise<Order> {
  const path = `/orders/${orderId}`;
  const { order } = await sendRequest({ method: 'GET', path, schema: orderResponseSchema, signal });
  return order;
}

export function useBoardQuery(filters: BoardFilters): PagedQuery<OrderPage> {
  const [searchText] = useDebounce(filters.searchText.trim(), SEARCH_DEBOUNCE_MS);
  return usePagedQuery('/orders', { ...filters, searchText }, orderPageSchema);
}

export function useOrderQuery(
  orderId: string,
  options: Pick<UseQueryOptions<Order>, 'enabled' | 'refetchInterval' | 'staleTime'>,
): UseQueryResult<Order> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['/orders', orderId],
    queryFn: ({ signal }) => fetchOrder(apiClient, orderId, signal),
    ...options,
  });
}

/** The company's earlier stops that match `typedText`, the most recently used first. */
export function useSiteSearchQuery(typedText: string): UseQueryResult<StopInput[]> {
  const { sendRequest } = useApiClient();
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const query = { searchText };
  return useQuery({
    queryKey: ['/stops', query],
    queryFn: ({ signal }) =>
      sendRequest({ method: 'GET', path: '/stops', query, schema: stopListSchema, signal }),
    select: response => response.stops,
    placeholderData: keepPreviousData,
  });
}

export function useDispatchRepository(): DispatchRepository {
  const apiClient = useApiClient();
  const sendWrite = useSendWrite();

  async function findOrder(orderId: string): Promise<Order | null> {
    try {
      return await fetchOrder(apiClient, orderId);
    } catch (error) {
      if (getErrorCode(error) === 'not_found') return null;
      throw error;
    }
  }

  async function writeOrder(method: 'POST' | 'PUT', path: string, body?: object): Promise<Order> {
    const { order } = await sendWrite({ method, path, body, schema: actionResponseSchema });
    return order;
  }

  return {
    findOrder,
    createDraft: (id, content) => writeOrder('POST', '/orders', { id, ...content }),
    updateDraft: ({ id, version }, content) =>
      writeOrder('PUT', `/orders/${id}`, { ...content, expectedVersion: version }),
    deleteDraft: id =>
      sendWrite({ method: 'DELETE', path: `/orders/${id}`, schema: emptyResponseSchema }),
    assignOrder: ({ id, driverId }) => writeOrder('POST', `/orders/${id}/assign`, { driverId }),
    cancelOrder: id => writeOrder('POST', `/orders/${id}/cancel`),
  };
}
