import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../../shared/components/button.component';
import { SearchBox } from '../../../../shared/components/form/search-box.component';
import { Header } from '../../../../shared/components/header.component';
import { Screen } from '../../../../shared/components/screen.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { PagedList } from '../../../../shared/query/paged-list.component';
import { BoardCard } from './board-card.component';
import { BoardFilterChips } from './board-filter-chips.component';
import { styles } from './dispatch-board.style';
import { useDispatchBoardViewModel } from './dispatch-board.view-model';

export function DispatchBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const board = useDispatchBoardViewModel();

  const searchButton = (
    <IconButton
      icon={board.isSearchOpen ? 'close' : 'search'}
      accessibilityLabel={t(`dispatch.board.${board.isSearchOpen ? 'closeSearch' : 'search'}`)}
      onPress={board.toggleSearch}
    />
  );
  const emptyState = board.hasFilters ? (
    <EmptyState
      icon="search-outline"
      title={t('dispatch.board.noMatchTitle')}
      message={t('dispatch.board.noMatchMessage')}
    >
      <Button
        label={t('dispatch.board.clearFilters')}
        variant="outline"
        isCompact
        onPress={board.clearFilters}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="albums-outline"
      title={t('dispatch.board.emptyTitle')}
      message={t('dispatch.board.emptyMessage')}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<Header title={t('dispatch.board.title')} leading="none" actions={searchButton} />}
    >
      {board.isSearchOpen && (
        <View style={styles.search}>
          <SearchBox
            label={t('dispatch.board.searchLabel')}
            value={board.filters.searchText}
            onChangeText={searchText => board.updateFilters({ searchText })}
            autoFocus
          />
        </View>
      )}
      <PagedList
        query={board.query}
        getItems={page => page.orders}
        renderItem={order => <BoardCard order={order} />}
        header={<BoardFilterChips filters={board.filters} onChange={board.updateFilters} />}
        emptyState={emptyState}
        contentStyle={styles.list}
      />
      {!board.isSearchOpen && (
        <Button
          label={t('dispatch.newOrder')}
          icon="add"
          onPress={board.openNewOrder}
          style={styles.newOrderButton}
        />
      )}
    </Screen>
  );
}
