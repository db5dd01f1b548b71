import { StyleSheet } from 'react-native';
import { ROLE_LABELS } from '../../config/cast';
import AppText from '../../ui/components/AppText';
import Card from '../../ui/components/Card';
import { spacing } from '../../ui/stylesheets/theme';
import CastPortrait from './CastPortrait';

// A longer name is set smaller, so that its words fit the card's width.
const LONG_NAME_LENGTH = 14;

const describeRole = ({ role, age }) =>
  age === null ? ROLE_LABELS[role] : `${ROLE_LABELS[role]} · ${age || 'baby'}`;

const getStatus = ({ portraitStatus, isFaceMissing }) => {
  if (portraitStatus === 'pending') {
    return { label: 'Drawing portrait…', color: 'accent' };
  }
  if (portraitStatus === 'failed') {
    return { label: 'Portrait failed', color: 'danger' };
  }
  return isFaceMissing ? { label: 'Check the look', color: 'accent' } : null;
};

const CastCard = ({ member, width, onPress }) => {
  const roleLabel = describeRole(member);
  const status = getStatus(member);
  return (
    <Card
      aria-label={[member.name, roleLabel, status?.label]
        .filter(Boolean)
        .join(', ')}
      style={[styles.card, { width }]}
      onPress={onPress}
    >
      <CastPortrait member={member} size={96} />
      <AppText
        variant={
          member.name.length > LONG_NAME_LENGTH ? 'smallStrong' : 'subheading'
        }
        isCentered
        style={styles.name}
      >
        {member.name}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {roleLabel}
      </AppText>
      {status && (
        <AppText variant="small" color={status.color} isCentered>
          {status.label}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.xs },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});

export default CastCard;
