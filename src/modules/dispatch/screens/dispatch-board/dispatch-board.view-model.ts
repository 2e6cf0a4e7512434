import type { OrderPage } from '@kilopost/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from '../../../../shared/hooks/use-android-back';
import type { PagedQuery } from '../../../../shared/query/use-paged-query';
import { useBoardQuery, type BoardFilters } from '../../dispatch.repository';

const NO_FILTERS: BoardFilters = {
  status: null,
  driverId: null,
  plannedDate: null,
  searchText: '',
};

interface DispatchBoardViewModel {
  query: PagedQuery<OrderPage>;
  filters: BoardFilters;
  hasFilters: boolean;
  isSearchOpen: boolean;
  updateFilters: (changes: Partial<BoardFilters>) => void;
  clearFilters: () => void;
  toggleSearch: () => void;
  openNewOrder: () => void;
}

export function useDispatchBoardViewModel(): DispatchBoardViewModel {
  const navigation = useNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const query = useBoardQuery(filters);

  function updateFilters(changes: Partial<BoardFilters>): void {
    setFilters(currentFilters => ({ ...currentFilters, ...changes }));
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    updateFilters({ searchText: '' });
  }

  useAndroidBack(toggleSearch, useIsFocused() && isSearchOpen);

  return {
    query,
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    isSearchOpen,
    updateFilters,
    clearFilters: () => setFilters(NO_FILTERS),
    toggleSearch,
    openNewOrder: () => navigation.navigate('OrderEditor'),
  };
}
