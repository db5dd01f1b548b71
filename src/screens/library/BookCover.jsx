import { Image, StyleSheet } from 'react-native';
import { useCoverUri } from '../../hooks/useBookDownloads';
import CoverFrame from './CoverFrame';

/** The cover of `book`, available offline once it has been shown. `isFaded` mutes the picture. */
const BookCover = ({ book, isFaded = false, style }) => {
  const uri = useCoverUri(book);
  return (
    <CoverFrame isFaded={isFaded} style={style}>
      {Boolean(uri) && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </CoverFrame>
  );
};

export default BookCover;
