import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import layout from '../stylesheets/layout';
import { colors, radii, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

// At the default text size. In a narrower window the action goes under the message.
const MIN_WIDTH_FOR_SIDE_ACTION = 280;

const TONES = {
  info: { icon: 'information-circle', color: 'accent' },
  success: { icon: 'checkmark-circle', color: 'success' },
  danger: { icon: 'alert-circle', color: 'danger' },
};

/** An inline message that screen readers announce, with an optional `action` (`{label, onPress}`). */
const Notice = ({ title, message, tone = 'info', icon, action, style }) => {
  useAnnouncement([title, message].filter(Boolean).join('. '));
  const isNarrow = useIsWindowNarrow(MIN_WIDTH_FOR_SIDE_ACTION);
  return (
    <View style={[layout.row, styles.notice, style]}>
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={layout.fill}>
        <View accessible role="alert">
          {Boolean(title) && <AppText variant="smallStrong">{title}</AppText>}
          {Boolean(message) && <AppText variant="small">{message}</AppText>}
        </View>
        {action && isNarrow && (
          <Button variant="link" style={styles.lowerAction} {...action} />
        )}
      </View>
      {action && !isNarrow && (
        <Button variant="link" style={styles.sideAction} {...action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlay,
  },
  lowerAction: { alignSelf: 'flex-start' },
  sideAction: { minWidth: 44, maxWidth: '40%', marginVertical: -spacing.md },
});

export default Notice;
