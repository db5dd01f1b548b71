import { StyleSheet, useWindowDimensions, View } from 'react-native';
import smilingStarImage from '../../assets/smilingStar.jpg';
import { MAX_CAST_COUNT } from '../../config/cast';
import { useCast } from '../../hooks/useCast';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import { sizes, spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import OfflineNotice from '../shared/OfflineNotice';
import QueryFallback from '../shared/QueryFallback';
import CastCard from './CastCard';

// At the default text size.
const MIN_CARD_WIDTH = 132;
const GRID_GAP = spacing.md;

const useCardWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth =
    Math.min(width, sizes.maxContentWidth) - 2 * spacing.xl + GRID_GAP;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (MIN_CARD_WIDTH * fontScale + GRID_GAP)),
  );
  return Math.floor(rowWidth / columnCount - GRID_GAP);
};

const CastScreen = ({ navigation }) => {
  const query = useCast();
  const isOnline = useIsOnline();
  const cardWidth = useCardWidth();
  const cast = query.data;
  const isFull = cast?.length >= MAX_CAST_COUNT;

  const skeleton = (
    <View style={styles.grid}>
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} width={cardWidth} height={172} />
      ))}
    </View>
  );

  return (
    <Screen
      topBar={<TopBar title="Cast" onBack={navigation.goBack} />}
      footer={
        cast && (
          <>
            <OfflineNotice message="Connect to add or change someone." />
            {isFull && (
              <Notice message={getErrorMessage({ code: 'cast_limit' })} />
            )}
            <Button
              label="Add someone"
              icon="add"
              isDisabled={!isOnline || isFull}
              onPress={() => navigation.navigate('CastForm')}
            />
          </>
        )
      }
    >
      {!cast && <QueryFallback query={query} skeleton={skeleton} />}
      {cast?.length === 0 && (
        <EmptyState
          image={smilingStarImage}
          title="Who's in your stories?"
          message="Add your child, the family and the pets. They look the same in every book."
        />
      )}
      {cast?.length > 0 && (
        <>
          <AppText color="textSecondary" isCentered>
            They look the same in every book.
          </AppText>
          <View style={styles.grid}>
            {cast.map(member => (
              <CastCard
                key={member.id}
                member={member}
                width={cardWidth}
                onPress={() =>
                  navigation.navigate('CastForm', { castId: member.id })
                }
              />
            ))}
          </View>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});

export default CastScreen;
