import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import { formatCount } from '../../utils/format';
import CreditStar from '../shared/CreditStar';

/** Confirms the purchase of `product`. It is hidden while `product` is null. */
const PurchaseSuccessSheet = ({ product, balance, onClose }) => (
  <Sheet
    isVisible={product !== null}
    title={
      product?.kind === 'pack'
        ? `${product.creditCount} credits added`
        : 'Moonquill Monthly is on'
    }
    footer={<Button label="Done" onPress={onClose} />}
    onClose={onClose}
  >
    <CreditStar creditCount={product?.creditCount} />
    <AppText color="textSecondary" isCentered>
      {`Thank you! You now have ${formatCount(balance, 'credit')}.`}
    </AppText>
  </Sheet>
);

export default PurchaseSuccessSheet;
