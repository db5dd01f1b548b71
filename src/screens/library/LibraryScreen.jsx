import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdultCheck } from '../../app/contexts/AdultCheckContext';
import { useLibrary } from '../../hooks/useLibrary';
import Button from '../../ui/components/Button';
import Screen from '../../ui/components/Screen';
import { shadows, sizes, spacing } from '../../ui/stylesheets/theme';
import BookGrid from './BookGrid';
import BookMenuSheet from './BookMenuSheet';
import DeleteBookSheet from './DeleteBookSheet';
import EmptyLibrary from './EmptyLibrary';
import HomeBar from './HomeBar';
import RenameBookSheet from './RenameBookSheet';
import { GRID_MARGIN } from './useGridLayout';

const LibraryScreen = ({ navigation }) => {
  const library = useLibrary();
  const insets = useSafeAreaInsets();
  const confirmAdult = useAdultCheck();
  const [sheet, setSheet] = useState(null);
  const books = library.query.data;
  const hasBooks = books?.length > 0;
  const buttonOffset = insets.bottom + spacing.md;

  const handleBookAction = useCallback(
    async (action, book) => {
      if (action === 'open') {
        const routeName = book.status === 'ready' ? 'Reader' : 'Generating';
        navigation.navigate(routeName, { bookId: book.id });
      } else if (action !== 'delete' || (await confirmAdult())) {
        setSheet({ name: action, book });
      }
    },
    [confirmAdult, navigation],
  );

  // A book can finish while its sheet is open, after which deleting it refunds nothing.
  const getSheetBook = () =>
    books?.find(({ id }) => id === sheet.book.id) ?? sheet.book;

  const getSheetProps = name => ({
    book: sheet?.name === name ? getSheetBook() : null,
    onClose: () => setSheet(null),
  });

  const startStory = () => navigation.navigate('Idea');

  return (
    <Screen isScrollable={false}>
      <View style={styles.homeBar}>
        <HomeBar />
      </View>
      <BookGrid
        library={library}
        emptyState={<EmptyLibrary onCreate={startStory} />}
        bottomInset={buttonOffset + (hasBooks ? sizes.control + spacing.sm : 0)}
        onBookAction={handleBookAction}
      />
      {hasBooks && (
        <Button
          label="New story"
          icon="sparkles"
          style={[styles.floatingButton, { bottom: buttonOffset }]}
          onPress={startStory}
        />
      )}
      <BookMenuSheet {...getSheetProps('menu')} onAction={handleBookAction} />
      <RenameBookSheet {...getSheetProps('rename')} />
      <DeleteBookSheet {...getSheetProps('delete')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  homeBar: { paddingHorizontal: GRID_MARGIN, paddingBottom: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: GRID_MARGIN,
    boxShadow: shadows.raised,
  },
});

export default LibraryScreen;
