import {
  actionResponseSchema,
  orderPageSchema,
  orderResponseSchema,
  toMediaMetadata,
  type ActionResponse,
  type DriverAction,
  type MediaAction,
  type Order,
  type OrderPage,
} from '@kilopost/domain';
import type { ApiClient } from '../core/api-client';
import { ApiError } from '../core/api-error';
import type { JsonRequest } from '../core/http-client';
import { getMediaFilePath } from '../core/media-files';
import type { UploadRequest } from '../core/services/network';
import type { FileStorage } from '../core/services/storage';
import { getMediaFormat, isMediaAction } from '../store/outbox-item';

type JsonAction = Exclude<DriverAction, MediaAction>;
type ProgressListener = UploadRequest['onProgress'];

export interface DriverRepository {
  /** Resolves null when the first page still matches `etag`. */
  fetchFirstPage: (
    etag: string | undefined,
    signal: AbortSignal,
  ) => Promise<{ data: OrderPage; etag: string | undefined } | null>;
  fetchOlderPage: (cursor: string) => Promise<OrderPage>;
  fetchOrder: (orderId: string) => Promise<Order>;
  /** Resolves the server's copy of the order once the server has acknowledged `action`. */
  sendAction: (action: DriverAction, onProgress: ProgressListener) => Promise<Order>;
}

function toRequest(action: JsonAction): Omit<JsonRequest<unknown>, 'schema'> {
  const input = { actionId: action.actionId, deviceTime: action.deviceTime };
  const { kind, ...allFields } = action;

  switch (action.kind) {
    case 'acceptOrder':
      return { method: 'POST', path: `/orders/${action.orderId}/accept`, body: input };
    case 'rejectOrder': {
      const body = { ...input, reason: action.reason };
      return { method: 'POST', path: `/orders/${action.orderId}/reject`, body };
    }
    case 'startLeg':
      return { method: 'POST', path: `/legs/${action.legId}/start`, body: input };
    case 'createCheckIn':
      return { method: 'POST', path: '/checkins', body: allFields };
    case 'deletePhoto':
      return { method: 'DELETE', path: `/photos/${action.photoId}`, query: input };
    case 'completeStop':
      return { method: 'POST', path: `/stops/${action.stopId}/complete`, body: input };
    case 'createExpense':
      return { method: 'POST', path: '/expenses', body: allFields };
    case 'updateExpense': {
      const { kind, expenseId, ...body } = action;
      return { method: 'PUT', path: `/expenses/${expenseId}`, body };
    }
    case 'deleteExpense':
      return { method: 'DELETE', path: `/expenses/${action.expenseId}`, query: input };
  }
}

export function createDriverRepository(
  apiClient: ApiClient,
  fileStorage: FileStorage,
  userId: string,
): DriverRepository {
  const pageRequest = { method: 'GET', path: '/orders', schema: orderPageSchema } as const;

  async function uploadMedia(
    action: MediaAction,
    onProgress: ProgressListener,
  ): Promise<ActionResponse> {
    const format = getMediaFormat(action);
    const filePath = getMediaFilePath(userId, action.id, format);
    // The uploader reports a missing file like a network error, which would be retried forever.
    if (!(await fileStorage.hasFile(filePath)))
      throw new ApiError({ code: 'file_missing', message: `file ${filePath} is missing or empty` });
    return apiClient.uploadFile({
      path: '/media',
      metadataJson: JSON.stringify(toMediaMetadata(action)),
      filePath,
      contentType: `image/${format}`,
      onProgress,
      schema: actionResponseSchema,
    });
  }

  return {
    fetchFirstPage: (etag, signal) =>
      apiClient.sendConditionalRequest({ ...pageRequest, signal }, etag),
    fetchOlderPage: cursor => apiClient.sendRequest({ ...pageRequest, query: { cursor } }),
    fetchOrder: async orderId => {
      const path = `/orders/${orderId}`;
      const response = await apiClient.sendRequest({
        method: 'GET',
        path,
        schema: orderResponseSchema,
      });
      return response.order;
    },
    sendAction: async (action, onProgress) => {
      const { actionId, order } = isMediaAction(action)
        ? await uploadMedia(action, onProgress)
        : await apiClient.sendRequest({ ...toRequest(action), schema: actionResponseSchema });
      if (actionId === action.actionId) return order;
      throw new ApiError({
        code: 'network_unreachable',
        message: `response actionId must be ${action.actionId}, received ${actionId}`,
      });
    },
  };
}
