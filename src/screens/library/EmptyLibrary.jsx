import sailingBoatImage from '../../assets/sailingBoat.jpg';
import { useCast } from '../../hooks/useCast';
import EmptyState from '../../ui/components/EmptyState';

const EmptyLibrary = ({ onCreate }) => {
  const { data: cast } = useCast();
  const hero = cast?.find(member => member.canBeHero);
  return (
    <EmptyState
      image={sailingBoatImage}
      title={hero ? `${hero.name}'s shelf is waiting` : 'Your shelf is waiting'}
      message="A few words are all it takes."
      action={{
        label: 'Create your first story',
        icon: 'sparkles',
        onPress: onCreate,
      }}
    />
  );
};

export default EmptyLibrary;
