import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/contexts/ServicesContext';
import { gradients } from '../../ui/stylesheets/theme';

/** Darkens the picture behind its parent's text, fading out over `edgeHeight` above it. */
const Shade = ({ edgeHeight }) => {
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
