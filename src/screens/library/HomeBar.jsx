import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCast } from '../../hooks/useCast';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import { colors, radii, spacing } from '../../ui/stylesheets/theme';
import BalanceChip from '../shared/BalanceChip';
import CastAvatar from '../shared/CastAvatar';

const AVATAR_SIZE = 32;
// Widths in points at the default text size.
const MIN_WIDTHS_FOR_AVATARS = [240, 370, 385];
const MIN_WIDTH_FOR_BALANCE_UNIT = 350;

/** The Library's capsule: the balance, the cast and Settings. */
const HomeBar = () => {
  const navigation = useNavigation();
  const { data: cast = [] } = useCast();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const members = cast.filter(
    (_, index) => scaledWidth >= MIN_WIDTHS_FOR_AVATARS[index],
  );

  const avatars = members.length > 0 && (
    <View style={styles.avatars}>
      {members.map((member, index) => (
        <CastAvatar
          key={member.id}
          member={member}
          size={AVATAR_SIZE}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.bar}>
      <BalanceChip
        isCompact={scaledWidth < MIN_WIDTH_FOR_BALANCE_UNIT}
        style={styles.balance}
      />
      <Chip
        label="Cast"
        leading={avatars}
        style={styles.cast}
        onPress={() => navigation.navigate('Cast')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.input,
  },
  balance: { flexShrink: 0, marginRight: 'auto' },
  cast: { flexShrink: 1 },
  avatars: { flexDirection: 'row' },
  avatar: { borderWidth: 1.5, borderColor: colors.backgroundTop },
  overlapping: { marginLeft: -14 },
});

export default HomeBar;
