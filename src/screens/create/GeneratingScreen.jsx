import { useBook } from '../../hooks/useBooks';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import Screen from '../../ui/components/Screen';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import OfflineNotice from '../shared/OfflineNotice';
import QueryFallback from '../shared/QueryFallback';
import BookProgress from './BookProgress';
import FailedBook from './FailedBook';

const SKELETON = (
  <>
    <Skeleton height={320} />
    <Skeleton height={60} />
  </>
);

/** Follows the book with the route parameter `bookId` until it is ready or has failed. */
const GeneratingScreen = ({ navigation, route }) => {
  const { bookId } = route.params;
  const query = useBook(bookId);
  const book = query.data;

  const leave = () => navigation.popTo('Library');
  const topBar = <TopBar onClose={leave} />;

  if (query.error?.code === 'not_found') {
    return (
      <Screen
        topBar={topBar}
        footer={<Button label="Back to library" onPress={leave} />}
      >
        <EmptyState
          icon="book"
          title="This book was deleted"
          message="It was removed on another device. An unfinished book's credits always come back."
        />
      </Screen>
    );
  }
  if (!book) {
    return (
      <Screen topBar={topBar}>
        <QueryFallback query={query} skeleton={SKELETON} />
      </Screen>
    );
  }
  if (book.status === 'failed') {
    return (
      <FailedBook
        book={book}
        topBar={topBar}
        onOutdated={query.refetch}
        onLeave={leave}
      />
    );
  }

  const footer =
    book.status === 'ready' ? (
      <>
        <Button
          label="Read it now"
          icon="play"
          onPress={() => navigation.replace('Reader', { bookId })}
        />
        <Button label="Back to library" variant="plain" onPress={leave} />
      </>
    ) : (
      <>
        <OfflineNotice message="Progress will catch up when you reconnect." />
        <AppText variant="small" color="textSecondary" isCentered>
          You can leave. We'll keep going.
        </AppText>
        <Button label="Back to library" variant="secondary" onPress={leave} />
      </>
    );
  return (
    <Screen topBar={topBar} footer={footer}>
      <BookProgress book={book} />
    </Screen>
  );
};

export default GeneratingScreen;
