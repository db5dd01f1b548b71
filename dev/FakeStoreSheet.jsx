import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { FAKE_PRODUCTS } from './FakeBilling';

const OUTCOMES = [
  { status: 'success', label: 'Pay' },
  { status: 'pending', label: 'Ask for approval' },
  { status: 'failed', label: 'Fail the payment' },
  { status: 'cancelled', label: 'Cancel' },
];

const findProduct = productId =>
  FAKE_PRODUCTS.find(({ id }) => id === productId);

const StoreButton = ({ label, isPrimary = false, onPress }) => (
  <Pressable
    role="button"
    style={[styles.button, isPrimary && styles.primaryButton]}
    onPress={onPress}
  >
    <Text style={[styles.buttonLabel, isPrimary && styles.primaryButtonLabel]}>
      {label}
    </Text>
  </Pressable>
);

/**
 * The stand-in for the store's purchase sheet, on which a developer chooses the outcome. Render
 * it after `App`. It is an overlay and not a modal, so it never competes with the app's sheets.
 */
const FakeStoreSheet = ({ billing: { simulator } }) => {
  const { openProductId, pendingProductIds } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );

  if (openProductId) {
    const { title, price } = findProduct(openProductId);
    return (
      <View aria-modal style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.caption}>Sandbox store · no money is taken</Text>
          <View style={styles.row}>
            <Text style={[styles.title, styles.fill]}>{title}</Text>
            <Text style={styles.title}>{price}</Text>
          </View>
          {OUTCOMES.map(({ status, label }) => (
            <StoreButton
              key={status}
              label={label}
              isPrimary={status === 'success'}
              onPress={() => simulator.finishPurchase(status)}
            />
          ))}
        </View>
      </View>
    );
  }

  if (pendingProductIds.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, styles.pendingBar]}>
      <Text style={[styles.caption, styles.fill]}>
        Sandbox: {findProduct(pendingProductIds[0]).title}
      </Text>
      <StoreButton
        label="Decline"
        onPress={() => simulator.finishPendingPurchase('failed')}
      />
      <StoreButton
        label="Approve"
        isPrimary
        onPress={() => simulator.finishPendingPurchase('success')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  sheet: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: 10,
    padding: 20,
    paddingBottom: 44,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: '#FFFFFF',
  },
  pendingBar: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: 40,
    padding: 8,
    paddingLeft: 16,
    borderRadius: 20,
    backgroundColor: '#FFFFFF',
  },
  caption: { fontSize: 13, color: '#55555E' },
  title: { marginBottom: 8, fontSize: 20, fontWeight: '700', color: '#111114' },
  button: {
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: '#EFEFF4',
  },
  primaryButton: { backgroundColor: '#0A60D8' },
  buttonLabel: {
    fontSize: 16,
    fontWeight: '600',
    textAlign: 'center',
    color: '#0A60D8',
  },
  primaryButtonLabel: { color: '#FFFFFF' },
});

export default FakeStoreSheet;
