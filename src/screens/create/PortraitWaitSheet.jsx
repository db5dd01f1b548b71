import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Sheet from '../../ui/components/Sheet';
import CastPortrait from '../cast/CastPortrait';

/** Shown while the portraits of `members` are pending. `onContinue` skips the wait. */
const PortraitWaitSheet = ({ isVisible, members, onContinue, onClose }) => (
  <Sheet
    isVisible={isVisible && members.length > 0}
    title="Almost ready"
    onClose={onClose}
    footer={
      <Button
        label="Continue without waiting"
        variant="secondary"
        onPress={onContinue}
      />
    }
  >
    <AppText color="textSecondary">
      Wait a moment and we'll carry on by ourselves. If you continue now, we may
      draw from your description alone.
    </AppText>
    <ListCard>
      {members.map(member => (
        <ListRow
          key={member.id}
          title={member.name}
          subtitle="Drawing portrait…"
          leading={<CastPortrait member={member} size={44} />}
        />
      ))}
    </ListCard>
  </Sheet>
);

export default PortraitWaitSheet;
