import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/contexts/ServicesContext';
import Icon from '../../ui/components/Icon';
import layout from '../../ui/stylesheets/layout';
import { colors, gradients, shadows } from '../../ui/stylesheets/theme';

export const COVER_ASPECT_RATIO = 3 / 4;

/** A 3:4 book cover with a spine, as wide as its parent. `children` fill it. */
const CoverFrame = ({ children, isFaded = false, style }) => {
  const { Gradient } = useServices().views;
  return (
    <View aria-hidden style={[styles.corners, styles.shadow, style]}>
      <View style={[styles.corners, styles.cover]}>
        <Gradient
          {...gradients.blankCover}
          style={[StyleSheet.absoluteFill, layout.centered]}
        >
          <Icon name="moon" size={32} color="lavender" />
        </Gradient>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        {isFaded && <View style={[StyleSheet.absoluteFill, styles.fade]} />}
        <Gradient {...gradients.spine} style={styles.spine} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  corners: {
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    borderTopRightRadius: 16,
    borderBottomRightRadius: 16,
  },
  shadow: {
    boxShadow: shadows.raised,
    backgroundColor: colors.backgroundMiddle,
  },
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, overflow: 'hidden' },
  fade: { backgroundColor: colors.coverFade },
  spine: { width: '10%', height: '100%' },
});

export default CoverFrame;
