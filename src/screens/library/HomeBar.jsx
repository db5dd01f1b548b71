import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCast } from '../../hooks/useCast';
import Chip from '../../ui/components/Chip';
import IconButton from '../../ui/components/IconButton';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, spacing } from '../../ui/stylesheets/theme';
import BalanceChip from '../shared/BalanceChip';
import CastAvatar from '../shared/CastAvatar';

const MIN_WIDTH_FOR_FULL_BAR = 380;

/** The capsule at the top of the Library: the balance, Cast and Settings. */
const HomeBar = () => {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { data: cast = [] } = useCast();
  const isCompact = width / fontScale < MIN_WIDTH_FOR_FULL_BAR;
  return (
    <View style={styles.bar}>
      <BalanceChip isCompact={isCompact} style={styles.balance} />
      <View style={layout.fill} />
      <Chip
        label="Cast"
        leading={
          <View style={styles.avatars}>
            {cast.slice(0, isCompact ? 1 : 3).map((member, index) => (
              <CastAvatar
                key={member.id}
                member={member}
                size={32}
                style={[styles.avatar, index > 0 && styles.overlapping]}
              />
            ))}
          </View>
        }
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
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.input,
  },
  balance: { flexShrink: 1 },
  avatars: { flexDirection: 'row' },
  avatar: { borderWidth: 1.5, borderColor: colors.backgroundTop },
  overlapping: { marginLeft: -spacing.md },
});

export default HomeBar;
