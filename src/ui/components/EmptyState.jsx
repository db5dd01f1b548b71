import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import layout from '../stylesheets/layout';
import { spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Button from './Button';
import Medallion from './Medallion';

const MAX_IMAGE_SIZE = 248;

/** A centred `image` or `icon`, a title and a message, with an optional `action` (`Button` props). */
const EmptyState = ({ image, icon, title, message, action, children }) => {
  const { height } = useWindowDimensions();
  const isRow = useIsPhoneLandscape();
  const imageSize = Math.min(
    MAX_IMAGE_SIZE,
    Math.round(height * (isRow ? 0.42 : 0.28)),
  );
  return (
    <View style={[layout.centered, styles.container, isRow && styles.row]}>
      <Medallion
        source={image}
        icon={icon}
        size={image ? imageSize : undefined}
      />
      <View
        style={[layout.centered, styles.content, isRow && styles.besideImage]}
      >
        <View style={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
        </View>
        {children}
        {action && <Button style={styles.action} {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xl, paddingVertical: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.xxl, paddingVertical: 0 },
  content: { alignSelf: 'stretch', gap: spacing.xl },
  besideImage: { flexShrink: 1 },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 180 },
});

export default EmptyState;
