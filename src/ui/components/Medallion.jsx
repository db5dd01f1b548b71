import { Image, StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { colors, radii, shadows } from '../stylesheets/theme';
import Icon from './Icon';

const RING_WIDTH = 8;

/** A screen's decorative centrepiece: an image `source` or an `icon` in a glowing ring. */
const Medallion = ({ source, icon, size = 96 }) => {
  const innerSize = size - 2 * RING_WIDTH;
  const innerStyle = {
    width: innerSize,
    height: innerSize,
    borderRadius: innerSize / 2,
  };
  return (
    <View aria-hidden style={styles.ring}>
      {source ? (
        <Image source={source} style={innerStyle} />
      ) : (
        <View style={[layout.centered, styles.iconBackground, innerStyle]}>
          <Icon name={icon} size={innerSize * 0.46} color="accent" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBorder,
    boxShadow: shadows.halo,
  },
  iconBackground: { backgroundColor: colors.control },
});

export default Medallion;
