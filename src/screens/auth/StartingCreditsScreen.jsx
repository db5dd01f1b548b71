import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Screen from '../../ui/components/Screen';
import Skeleton from '../../ui/components/Skeleton';
import { radii, spacing } from '../../ui/stylesheets/theme';
import { formatCount } from '../../utils/format';
import QueryFallback from '../shared/QueryFallback';
import CreditStar from '../shared/CreditStar';

// At the default text size, this width breaks the caption into two even lines.
const CAPTION_WIDTH = 236;

const StartingCreditsScreen = ({ navigation }) => {
  const { width, height, fontScale } = useWindowDimensions();
  const titleSeparator = width > height ? ' ' : '\n';
  const accountQuery = useAccount();
  const account = accountQuery.data;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label="Go to my library"
          variant={account ? 'primary' : 'secondary'}
          onPress={() => navigation.replace('Library')}
        />
      }
    >
      {account ? (
        <>
          <CreditStar creditCount={account.creditBalance} />
          <AppText role="heading" variant="title" isCentered>
            {`Here are your${titleSeparator}${formatCount(
              account.creditBalance,
              'free credit',
            )}`}
          </AppText>
          <AppText
            color="textSecondary"
            isCentered
            style={[styles.centered, { maxWidth: CAPTION_WIDTH * fontScale }]}
          >
            One credit makes one page, with its picture and narration.
          </AppText>
        </>
      ) : (
        <QueryFallback
          query={accountQuery}
          skeleton={
            <>
              <Skeleton
                width={160}
                height={160}
                radius={radii.pill}
                style={styles.centered}
              />
              <Skeleton width={220} height={76} style={styles.centered} />
            </>
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.xxl },
  centered: { alignSelf: 'center' },
});

export default StartingCreditsScreen;
