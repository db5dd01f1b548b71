import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Icon from './Icon';

/** An error beside its input. Renders nothing without a `message`. */
const ErrorText = ({ message, isCentered = false }) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.row, isCentered && styles.centered]}
    >
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="small" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});

export default ErrorText;
