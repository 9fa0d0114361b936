import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import { ErrorView } from './ErrorView';
import { RetryBanner } from './RetryBanner';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  | 'data'
  | 'error'
  | 'refetch'
  | 'fetchNextPage'
  | 'hasNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
>;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'extraData'
> {
  query: PagedQuery;
  /** Usually getPageItems(query.data), with any queued items in front. */
  items: readonly Item[];
  skeleton: ReactElement;
  emptyView: ReactElement;
  /** Space to keep clear below the last row, for a floating button. */
  bottomClearance?: number;
}

/** A virtualised list with pull to refresh, infinite scroll, and its loading and error states. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyView,
  bottomClearance = 0,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  function renderWithoutItems() {
    if (query.data !== undefined) {
      return emptyView;
    }
    return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return skeleton;
    }
    if (query.isFetchNextPageError) {
      return <RetryBanner error={query.error} onRetry={query.fetchNextPage} />;
    }
    return null;
  }

  return (
    <FlashList
      data={items}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg + bottomInset + bottomClearance,
      }}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={renderWithoutItems()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      // Rows added at the top, such as a new post, must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
