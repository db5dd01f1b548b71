import { StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { colors, radii } from '../stylesheets/theme';
import AppText from './AppText';

/** A round picture. The initial of `name` shows until the image in `children` covers it. */
const Avatar = ({ name = '', size = 44, children, style }) => {
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        styles.avatar,
        { width: size, height: size },
        style,
      ]}
    >
      <AppText
        variant="heading"
        color="textOnLight"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.lavender,
  },
});

export default Avatar;
