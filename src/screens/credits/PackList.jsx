import { StyleSheet, View } from 'react-native';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import Icon from '../../ui/components/Icon';
import Section from '../../ui/components/Section';
import layout from '../../ui/stylesheets/layout';
import { colors, spacing } from '../../ui/stylesheets/theme';

// Window points per character of the longest price that three columns need.
const MIN_WIDTH_PER_PRICE_CHARACTER = 52;

/** The packs as columns, or as rows when large text or a long price would not fit a column. */
const PackList = ({ packs, getBuyButtonProps }) => {
  const priceLength = Math.max(...packs.map(({ price }) => price.length));
  const hasColumns = !useIsWindowNarrow(
    priceLength * MIN_WIDTH_PER_PRICE_CHARACTER,
  );
  const featuredIndex = Math.floor(packs.length / 2);
  return (
    <Section label="Packs · never expire">
      <View style={[styles.list, hasColumns && styles.columns]}>
        {packs.map((pack, index) => {
          const buttonProps = getBuyButtonProps(pack);
          return (
            <Card
              key={pack.id}
              style={[
                hasColumns ? styles.column : styles.row,
                index === featuredIndex && styles.featured,
              ]}
            >
              <View aria-hidden style={layout.centered}>
                <View style={styles.amount}>
                  <Icon name="star" size={18} color="accent" />
                  <AppText variant="heading">{pack.creditCount}</AppText>
                </View>
                <AppText variant="small" color="textSecondary">
                  pages
                </AppText>
              </View>
              <Button
                label={buttonProps.isLoading ? '' : pack.price}
                aria-label={`Buy ${pack.creditCount} credits for ${pack.price}`}
                variant="light"
                isSmall
                style={hasColumns ? styles.columnButton : styles.rowButton}
                {...buttonProps}
              />
            </Card>
          );
        })}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 10, padding: 10, paddingTop: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  featured: { borderColor: colors.accent },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  columnButton: { paddingHorizontal: spacing.xs },
  rowButton: { minWidth: 112 },
});

export default PackList;
