import { ActivityIndicator, StyleSheet, View } from 'react-native';
import layout from '../../ui/stylesheets/layout';
import { colors, radii } from '../../ui/stylesheets/theme';
import CastAvatar from '../shared/CastAvatar';

/** A member's avatar, dimmed under a spinner while the portrait is being drawn or `isBusy`. */
const CastPortrait = ({ member, size, isBusy = false }) => (
  <View aria-hidden>
    <CastAvatar member={member} size={size} />
    {(isBusy || member.portraitStatus === 'pending') && (
      <View style={[StyleSheet.absoluteFill, layout.centered, styles.overlay]}>
        <ActivityIndicator color={colors.accent} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  overlay: { borderRadius: radii.pill, backgroundColor: colors.coverFade },
});

export default CastPortrait;
