import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import { spacing } from '../../ui/stylesheets/theme';
import FadingView from './FadingView';
import Shade from './Shade';
import { useReaderInsets } from './useReaderInsets';

const EndPanel = ({ heroName, onClose, onRestart }) => {
  const { width, height } = useWindowDimensions();
  const { side, bottom } = useReaderInsets();
  const isLandscape = width > height;
  return (
    <FadingView
      isShown
      style={[styles.panel, { paddingHorizontal: side, paddingBottom: bottom }]}
    >
      <Shade />
      <View style={isLandscape ? styles.landscape : styles.portrait}>
        <View style={styles.text}>
          <AppText role="heading" variant="display" isCentered={!isLandscape}>
            The End
          </AppText>
          <AppText color="textSecondary" isCentered={!isLandscape}>
            {heroName ? `Goodnight, ${heroName}.` : 'Goodnight.'}
          </AppText>
        </View>
        <View
          style={isLandscape ? styles.landscapeActions : styles.portraitActions}
        >
          <Button label="Back to library" onPress={onClose} />
          <Button label="Read again" variant="plain" onPress={onRestart} />
        </View>
      </View>
    </FadingView>
  );
};

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  portrait: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: spacing.lg,
  },
  portraitActions: { gap: spacing.sm },
  landscape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
  landscapeActions: {
    maxWidth: '58%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  text: { flexShrink: 1 },
});

export default EndPanel;
