import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../stylesheets/theme';
import Touchable from './Touchable';

/** A glass card. It is a button when it has `onPress`. */
const Card = ({ style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});

export default Card;
