import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../stylesheets/theme';
import Card from './Card';

/** A card with a divider between its children. */
const ListCard = ({ children, style, ...cardProps }) => (
  <Card style={[styles.card, style]} {...cardProps}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divided}>
        {child}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
});

export default ListCard;
