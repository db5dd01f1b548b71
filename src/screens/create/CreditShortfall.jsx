import { useNavigation } from '@react-navigation/native';
import Button from '../../ui/components/Button';
import Notice from '../../ui/components/Notice';
import { formatCount } from '../../utils/format';

/** Says that a book costs more than the balance, and opens Credits until it is covered. */
const CreditShortfall = ({ creditCost, creditBalance }) => {
  const navigation = useNavigation();
  return (
    <>
      <Notice
        icon="star"
        message={`This book needs ${formatCount(creditCost, 'credit')}. You have ${creditBalance}.`}
      />
      <Button
        label="Get credits"
        onPress={() =>
          navigation.navigate('Credits', { requiredCreditCount: creditCost })
        }
      />
    </>
  );
};

export default CreditShortfall;
