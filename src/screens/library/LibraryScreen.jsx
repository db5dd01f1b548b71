import sailingBoatImage from '../../assets/sailingBoat.jpg';
import { useCast } from '../../hooks/useCast';
import AppText from '../../ui/components/AppText';
import EmptyState from '../../ui/components/EmptyState';
import Screen from '../../ui/components/Screen';
import HomeBar from './HomeBar';

const LibraryScreen = ({ navigation }) => {
  const { data: cast } = useCast();
  const hero = cast?.find(member => member.canBeHero);
  return (
    <Screen topBar={<HomeBar />}>
      <AppText role="heading" variant="title">
        Library
      </AppText>
      <EmptyState
        image={sailingBoatImage}
        title={`${hero ? `${hero.name}'s` : 'Your'} shelf is waiting`}
        message="A few words are all it takes."
        action={{
          label: 'Create your first story',
          icon: 'sparkles',
          onPress: () => navigation.navigate('Idea'),
        }}
      />
    </Screen>
  );
};

export default LibraryScreen;
