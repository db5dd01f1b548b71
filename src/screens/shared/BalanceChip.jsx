import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import Chip from '../../ui/components/Chip';
import { formatCount } from '../../utils/format';

/** The credit balance, which opens Credits. `isCompact` shows only the number. */
const BalanceChip = ({ isCompact = false, style }) => {
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const label = account
    ? formatCount(account.creditBalance, 'credit')
    : 'Credits';
  return (
    <Chip
      icon="star"
      iconColor="accent"
      label={isCompact ? String(account?.creditBalance ?? '–') : label}
      aria-label={label}
      accessibilityHint="Opens Credits"
      style={style}
      onPress={() => navigation.navigate('Credits')}
    />
  );
};

export default BalanceChip;
