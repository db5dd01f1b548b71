import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../app/contexts/ServicesContext';
import { gradients } from '../../ui/stylesheets/theme';

const EDGE_HEIGHT_SHARE = 0.11;

/** Darkens the picture behind its parent's text, and fades out above it. */
const Shade = () => {
  const { height } = useWindowDimensions();
  const edgeHeight = Math.round(height * EDGE_HEIGHT_SHARE);
  const { Gradient } = useServices().views;
  return (
    <View style={[styles.shade, { top: -edgeHeight }]}>
      <Gradient {...gradients.shadeEdge} style={{ height: edgeHeight }} />
      <Gradient {...gradients.shade} style={styles.body} />
    </View>
  );
};

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  body: { flex: 1 },
});

export default Shade;
