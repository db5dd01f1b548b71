import { StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { sizes } from '../stylesheets/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A Back button (`onBack`) or a Close button (`onClose`), a centred title and a `trailing` control. */
const TopBar = ({ title, onBack, onClose, trailing }) => (
  <View style={[layout.row, styles.bar]}>
    <View style={styles.side}>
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
    <View style={[styles.side, styles.trailing]}>{trailing}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontSize: 21, lineHeight: 26 },
});

export default TopBar;
