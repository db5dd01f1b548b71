import { Image, StyleSheet, View } from 'react-native';
import smilingStarImage from '../../assets/smilingStar.jpg';
import Icon from '../../ui/components/Icon';
import Touchable from '../../ui/components/Touchable';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, shadows, sizes } from '../../ui/stylesheets/theme';

/** The chosen `photo`, or a drawn star, with a camera badge. */
const HeroPhotoButton = ({ photo, size, ...touchableProps }) => {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={photo ? 'Change photo' : 'Add a photo'}
      style={styles.ring}
      {...touchableProps}
    >
      <Image
        source={photo ? { uri: photo.uri } : smilingStarImage}
        style={circle}
      />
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
    backgroundColor: colors.cardBorder,
    boxShadow: shadows.halo,
  },
  badge: {
    position: 'absolute',
    left: '74%',
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
  },
});

export default HeroPhotoButton;
