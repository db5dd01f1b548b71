import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../../ui/components/AppText';
import Notice from '../../ui/components/Notice';
import { colors, spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatRelativeDate } from '../../utils/format';
import OfflineNotice from '../shared/OfflineNotice';
import QueryFallback from '../shared/QueryFallback';
import BookTile from './BookTile';
import LibrarySkeleton from './LibrarySkeleton';
import { GRID_GAP, GRID_MARGIN, useGridLayout } from './useGridLayout';

const getBookId = book => book.id;

/** The virtualised grid of `library`, the result of `useLibrary`. */
const BookGrid = ({ library, emptyState, bottomInset, onBookAction }) => {
  const { query, downloadedIds, loadMore, refreshLibrary } = library;
  const books = query.data;
  const isOnline = useIsOnline();
  const { columnCount, tileWidth } = useGridLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refreshLibrary();
    setIsRefreshing(false);
  };

  const getAvailability = book => {
    if (downloadedIds.has(book.id)) {
      return 'downloaded';
    }
    return !isOnline && book.status === 'ready' ? 'unavailable' : null;
  };

  const renderErrorNotice = (title, onRetry) =>
    isOnline && (
      <Notice
        tone="danger"
        title={title}
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        Library
      </AppText>
      {books?.length > 0 && (
        <OfflineNotice message="Downloaded books still play." />
      )}
      {query.isRefetchError &&
        renderErrorNotice("We couldn't update your books", handleRefresh)}
    </View>
  );

  const footer = query.isFetchingNextPage ? (
    <LibrarySkeleton />
  ) : (
    query.isFetchNextPageError &&
    renderErrorNotice("We couldn't load more books", () =>
      query.fetchNextPage(),
    )
  );

  const skeleton = (
    <>
      <LibrarySkeleton />
      <LibrarySkeleton />
    </>
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      testID="book-grid"
      data={books}
      keyExtractor={getBookId}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={7}
      renderItem={({ item }) => (
        <BookTile
          book={item}
          date={formatRelativeDate(item.createdAt)}
          width={tileWidth}
          availability={getAvailability(item)}
          onAction={onBookAction}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        books ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={footer || null}
      onEndReached={loadMore}
      refreshControl={
        <RefreshControl
          // An offline refetch waits for the connection.
          refreshing={isRefreshing && isOnline}
          tintColor={colors.text}
          onRefresh={handleRefresh}
        />
      }
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GRID_MARGIN },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { gap: GRID_GAP },
});

export default BookGrid;
