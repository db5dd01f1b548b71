import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app/contexts/ServicesContext';
import welcomeImage from '../../assets/welcome.jpg';
import AppText from '../../ui/components/AppText';
import FormScrollView from '../../ui/components/FormScrollView';
import Mark from '../../ui/components/Mark';
import Screen from '../../ui/components/Screen';
import layout from '../../ui/stylesheets/layout';
import { colors, gradients, radii, spacing } from '../../ui/stylesheets/theme';

// The form's height at the default text size. A taller form, or the keyboard, covers more picture.
const FORM_HEIGHT = 260;
const LANDSCAPE_IMAGE_RATIO = 0.45;

const Brand = () => (
  <View style={styles.brand}>
    <Mark size={44} />
    <AppText variant="heading">Moonquill</AppText>
  </View>
);

/** The Welcome picture and the brand, with `children` below them, or beside them in landscape. */
const WelcomeLayout = ({ children }) => {
  const { Gradient } = useServices().views;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const imageSize = isLandscape
    ? { width: width * LANDSCAPE_IMAGE_RATIO, height }
    : { width, height: Math.max(0, height - FORM_HEIGHT) };

  return (
    <Screen
      background={
        <Image
          aria-hidden
          source={welcomeImage}
          style={[styles.image, imageSize]}
        />
      }
      isScrollable={false}
      contentStyle={isLandscape && styles.landscape}
    >
      {isLandscape && (
        <View style={{ width: imageSize.width - insets.left }}>
          <Brand />
        </View>
      )}
      <FormScrollView
        bounces={false}
        style={layout.fill}
        contentContainerStyle={styles.content}
      >
        {!isLandscape && (
          <>
            <Brand />
            <View style={layout.fill} />
            <Gradient {...gradients.fadeToBackground} style={styles.fade} />
          </>
        )}
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={[layout.column, styles.form]}>{children}</View>
        </View>
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0 },
  landscape: { flexDirection: 'row' },
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: spacing.lg,
    padding: spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundTop,
  },
  // The overlap hides a seam between the fade and the panel at fractional pixel positions.
  fade: { height: 96, marginBottom: -1 },
  panel: { backgroundColor: colors.backgroundTop },
  form: { gap: spacing.md },
});

export default WelcomeLayout;
