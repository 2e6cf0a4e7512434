import { driverListSchema, type User } from '@kilopost/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../core/session.context';

/** Every driver of the company, disabled ones included. */
export function useDriversQuery(): UseQueryResult<User[]> {
  const { sendRequest } = useApiClient();
  return useQuery({
    queryKey: ['/drivers'],
    queryFn: ({ signal }) =>
      sendRequest({ method: 'GET', path: '/drivers', schema: driverListSchema, signal }),
    select: response => response.drivers,
  });
}
