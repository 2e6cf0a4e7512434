import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../components/button.component';
import { Column } from '../components/layout.component';
import { Notice } from '../components/notice.component';
import { screenContentStyle } from '../components/screen.component';
import { useRefreshControl } from '../hooks/use-refresh-control';
import { colors } from '../theme';
import { QueryFallback, StaleDataNotice } from './query-states.component';
import type { PagedQuery } from './use-paged-query';

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.isError || query.isFetchingNextPage)
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  return (
    <Notice
      tone="warning"
      title={t('query.loadMoreFailed')}
      action={
        <Button label={t('common.retry')} variant="text" isCompact onPress={query.fetchNextPage} />
      }
    />
  );
}

interface PagedListProps<Page, Item> {
  query: PagedQuery<Page>;
  getItems: (page: Page) => Item[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, and is shown in every state. */
  header: ReactNode;
  emptyState: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The items of a paged query, with pull-to-refresh and the loading, empty, error and stale states. */
export function PagedList<Page, Item extends { id: string }>({
  query,
  getItems,
  renderItem,
  header,
  emptyState,
  contentStyle,
}: PagedListProps<Page, Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError)
      void query.fetchNextPage();
  }

  return (
    <FlatList
      testID="paged-list"
      data={query.data?.pages.flatMap(getItems)}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <Column gap="sm">
          {header}
          <StaleDataNotice query={query} />
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, contentStyle]}
    />
  );
}
