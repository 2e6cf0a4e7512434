import { createContext } from 'react';
import { useSelector } from 'react-redux';
import { useRequiredContext } from '../../core/required-context';
import type { RootState } from '../../store/root-reducer';
import type { DriverSync } from '../../sync/driver-sync';

export const DriverSyncContext = createContext<DriverSync | null>(null);

export function useDriverSync(): DriverSync {
  return useRequiredContext(DriverSyncContext, 'DriverSyncContext');
}

export const useAppSelector = useSelector.withTypes<RootState>();
