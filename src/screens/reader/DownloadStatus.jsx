import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Icon from '../../ui/components/Icon';
import Screen from '../../ui/components/Screen';
import TopBar from '../../ui/components/TopBar';
import layout from '../../ui/stylesheets/layout';
import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import BookCover from '../library/BookCover';

const MAX_COVER_WIDTH = 280;

const describeFailure = (error, isOnline) => {
  if (error.code === 'not_found') {
    return {
      icon: 'trash',
      title: 'This book has been deleted',
      message: 'It was removed from your library on another device.',
    };
  }
  if (error.code === 'disk_full') {
    return {
      icon: 'file-tray-full',
      title: 'Your device is out of space',
      message:
        'Free up some storage, then try again. The book is safe in your library.',
    };
  }
  if (!isOnline || error.code === 'offline') {
    return {
      icon: 'cloud-offline',
      title: 'Connect to download this book',
      message: 'After that it plays anywhere, even offline.',
    };
  }
  return {
    icon: 'alert-circle',
    title: "We couldn't download this book",
    message: getErrorMessage(error),
  };
};

/** Shown while the page to read is not on the device: the download, or why it stopped. */
const DownloadStatus = ({ book, download, onClose }) => {
  const isOnline = useIsOnline();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const failure = download.error && describeFailure(download.error, isOnline);
  const coverWidth = Math.min(
    MAX_COVER_WIDTH,
    height * (isLandscape ? 0.38 : 0.25),
  );

  const footer = failure && (
    <View style={styles.footer}>
      {isOnline && download.error.code !== 'not_found' ? (
        <Button label="Retry" icon="refresh" onPress={download.retry} />
      ) : (
        <Button label="Back to library" variant="secondary" onPress={onClose} />
      )}
    </View>
  );

  return (
    <Screen
      topBar={<TopBar onClose={onClose} />}
      contentStyle={[
        layout.centered,
        styles.content,
        isLandscape && styles.sideBySide,
      ]}
    >
      {book && (
        <View>
          <BookCover book={book} style={{ width: coverWidth }} />
          {failure && (
            <View style={[layout.centered, styles.badge]}>
              <Icon name={failure.icon} size={28} color="textOnLight" />
            </View>
          )}
        </View>
      )}
      <View style={[styles.text, isLandscape && layout.fill]}>
        <AppText role="heading" variant="heading" isCentered>
          {failure ? failure.title : book?.title}
        </AppText>
        <View style={[layout.row, layout.centered]}>
          {!failure && <ActivityIndicator aria-hidden color={colors.accent} />}
          <AppText
            aria-live="polite"
            color="textSecondary"
            isCentered
            style={styles.message}
          >
            {failure ? failure.message : 'Getting your story ready…'}
          </AppText>
        </View>
        {footer}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingBottom: 56 },
  badge: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.lg,
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
    boxShadow: shadows.raised,
  },
  sideBySide: { flexDirection: 'row' },
  text: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
  footer: { alignSelf: 'center', minWidth: 200, marginTop: spacing.md },
});

export default DownloadStatus;
