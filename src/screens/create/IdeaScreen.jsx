import smilingStarImage from '../../assets/smilingStar.jpg';
import { useCast } from '../../hooks/useCast';
import { useStoryDraft } from '../../hooks/useStoryDraft';
import EmptyState from '../../ui/components/EmptyState';
import Screen from '../../ui/components/Screen';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import BalanceChip from '../shared/BalanceChip';
import QueryFallback from '../shared/QueryFallback';
import IdeaForm from './IdeaForm';

const SKELETON = (
  <>
    <Skeleton width="70%" height={60} />
    <Skeleton height={132} />
    <Skeleton width="60%" height={44} />
    <Skeleton height={64} />
  </>
);

/** The route parameter `addedCastId` names a member who was just added for this story. */
const IdeaScreen = ({ navigation, route }) => {
  const castQuery = useCast();
  const { draft } = useStoryDraft();
  const cast = castQuery.data;

  const addMember = () =>
    navigation.navigate('CastForm', { returnRouteName: 'Idea' });

  const topBar = (
    <TopBar
      title="New story"
      onClose={navigation.goBack}
      trailing={<BalanceChip isCompact />}
    />
  );

  if (!cast || !draft) {
    return (
      <Screen topBar={topBar}>
        <QueryFallback query={castQuery} skeleton={SKELETON} />
      </Screen>
    );
  }
  if (!cast.some(member => member.canBeHero)) {
    return (
      <Screen topBar={topBar}>
        <EmptyState
          image={smilingStarImage}
          title="Every story needs a hero"
          message="Add a child aged 2 to 12, and we'll write the story around them."
          action={{ label: 'Add a child', icon: 'add', onPress: addMember }}
        />
      </Screen>
    );
  }
  return (
    <IdeaForm
      topBar={topBar}
      cast={cast}
      addedCastId={route.params?.addedCastId}
      onAddMember={addMember}
    />
  );
};

export default IdeaScreen;
