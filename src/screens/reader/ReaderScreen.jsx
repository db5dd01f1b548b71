import { useIsFocused } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { useBookDownload } from '../../hooks/useBookDownloads';
import { useBook } from '../../hooks/useBooks';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useSavedPageIndex } from '../../hooks/useReadingPosition';
import BookPlayer from './BookPlayer';
import DownloadStatus from './DownloadStatus';

const ReaderScreen = ({ navigation, route }) => {
  const { bookId } = route.params;
  const { data: book } = useBook(bookId);
  const { data: account } = useAccount();
  const download = useBookDownload(bookId);
  const savedPageIndex = useSavedPageIndex(bookId);
  // Focus is lost when leaving starts; the screen unmounts only after its transition.
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  const closeReader = () => navigation.popTo('Library');
  const downloadStatus = (
    <DownloadStatus book={book} download={download} onClose={closeReader} />
  );

  if (savedPageIndex === null || !download.pages[savedPageIndex]) {
    return downloadStatus;
  }
  return (
    <BookPlayer
      bookId={bookId}
      heroName={book?.heroName}
      pages={download.pages}
      initialPageIndex={savedPageIndex}
      speed={account?.narrationSpeed ?? 1}
      isVisible={isFocused && isAppActive}
      missingPageFallback={download.error ? downloadStatus : null}
      onClose={closeReader}
    />
  );
};

export default ReaderScreen;
