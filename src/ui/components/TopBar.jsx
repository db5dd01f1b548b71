import { StyleSheet, View } from 'react-native';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import layout from '../stylesheets/layout';
import { sizes } from '../stylesheets/theme';
import AppText from './AppText';
import IconButton from './IconButton';

// At the default text size. In a narrower window, centring the title would cut the trailing control.
const MIN_WIDTH_FOR_EQUAL_SIDES = 360;

/** A Back button (`onBack`) or a Close button (`onClose`), a centred title and a `trailing` control. */
const TopBar = ({ title, onBack, onClose, trailing }) => {
  const isNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_EQUAL_SIDES);
  const sideStyle = [styles.side, !(isNarrow && trailing) && styles.equalSide];
  return (
    <View style={[layout.row, styles.bar]}>
      <View style={sideStyle}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      {Boolean(title) && (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  side: { flexGrow: 1, minWidth: sizes.touchTarget },
  equalSide: { flexBasis: 0 },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontSize: 21, lineHeight: 26 },
});

export default TopBar;
