import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../ui/components/Icon';
import Touchable from '../../ui/components/Touchable';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, shadows, sizes } from '../../ui/stylesheets/theme';

/** The chosen `photo`, or an empty frame, with a camera badge. */
const HeroPhotoButton = ({ photo, size, ...touchableProps }) => {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={photo ? 'Change photo' : 'Add a photo'}
      style={styles.ring}
      {...touchableProps}
    >
      {photo ? (
        <Image source={{ uri: photo.uri }} style={circle} />
      ) : (
        <View style={[layout.centered, styles.emptyFrame, circle]}>
          <Icon name="happy" size={size * 0.56} color="accent" />
        </View>
      )}
      <View style={[layout.centered, styles.badge]}>
        <Icon name="camera" size={21} color="textOnLight" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.halo,
  },
  emptyFrame: { backgroundColor: colors.control },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 4,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
  },
});

export default HeroPhotoButton;
