import type { ActionInput } from '@kilopost/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../../core/api-error';
import type { JsonRequest } from '../../core/http-client';
import { useApiClient } from '../../core/session.context';

type WriteRequest<Data> = Pick<JsonRequest<Data>, 'method' | 'path' | 'body' | 'schema'>;

/**
 * Returns a function that sends a dispatcher's write and then refetches the queries on screen.
 * A retry of a failed request repeats its `actionId` and `deviceTime`, so the server applies it once.
 */
export function useSendWrite(): <Data>(request: WriteRequest<Data>) => Promise<Data> {
  const { sendRequest } = useApiClient();
  const queryClient = useQueryClient();
  const unacknowledgedActionsRef = useRef(new Map<string, ActionInput>());

  return async function sendWrite({ method, path, body, schema }) {
    const unacknowledgedActions = unacknowledgedActionsRef.current;
    const requestKey = JSON.stringify([method, path, body]);
    const action = unacknowledgedActions.get(requestKey) ?? {
      actionId: createUuid(),
      deviceTime: new Date().toISOString(),
    };
    unacknowledgedActions.set(requestKey, action);
    const payload = method === 'DELETE' ? { query: action } : { body: { ...body, ...action } };

    try {
      const response = await sendRequest({ method, path, schema, ...payload });
      unacknowledgedActions.delete(requestKey);
      await queryClient.invalidateQueries();
      return response;
    } catch (error) {
      // A refusal usually means that the screen is outdated.
      if (getErrorCode(error) !== 'network_unreachable') await queryClient.invalidateQueries();
      throw error;
    }
  };
}
