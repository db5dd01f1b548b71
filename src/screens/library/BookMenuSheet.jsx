import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import AppText from '../../ui/components/AppText';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Sheet from '../../ui/components/Sheet';
import layout from '../../ui/stylesheets/layout';
import { formatCount, formatRelativeDate } from '../../utils/format';
import OfflineNotice from '../shared/OfflineNotice';
import BookCover from './BookCover';

// At the default text size. In a narrower window, a long name needs the cover's space.
const MIN_WIDTH_FOR_COVER = 190;

/** The long-press menu of `book`; hidden while that is null. */
const BookMenuSheet = ({ book, onAction, onClose }) => {
  const isOnline = useIsOnline();
  const isNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_COVER);
  return (
    <Sheet isVisible={Boolean(book)} title={book?.title} onClose={onClose}>
      {book && (
        <View style={layout.row}>
          {!isNarrow && <BookCover book={book} style={styles.cover} />}
          <View style={layout.fill}>
            <AppText variant="bodyStrong">Starring {book.heroName}</AppText>
            <AppText variant="small" color="textSecondary">
              {formatCount(book.pageCount, 'page')} ·{' '}
              {formatRelativeDate(book.createdAt)}
            </AppText>
          </View>
        </View>
      )}
      <OfflineNotice message="Connect to rename or delete this book." />
      <ListCard>
        <ListRow
          title="Rename"
          icon="pencil"
          isDisabled={!isOnline}
          onPress={() => onAction('rename', book)}
        />
        <ListRow
          title="Delete"
          icon="trash-outline"
          color="danger"
          isDisabled={!isOnline}
          onPress={() => onAction('delete', book)}
        />
      </ListCard>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  cover: { width: 72 },
});

export default BookMenuSheet;
