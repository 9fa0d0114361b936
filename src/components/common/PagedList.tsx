import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import { ConnectionBanner } from './ConnectionBanner';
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
  /** Adds the offline banner above cached rows, and names them in it. */
  contentName?: string;
  /** Space to keep clear below the last row, for a floating button. */
  bottomClearance?: number;
}

/** A virtualised list with pull to refresh, infinite scroll, and its loading and error states. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyView,
  contentName,
  bottomClearance = 0,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const hasContent = query.data !== undefined || items.length > 0;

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
    <>
      {contentName !== undefined && hasContent && (
        <ConnectionBanner contentName={contentName} style={styles.banner} />
      )}
      <FlashList
        ref={listRef}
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
    </>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
