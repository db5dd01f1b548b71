import { useQueryClient } from '@tanstack/react-query';
import worriedCloudImage from '../../assets/worriedCloud.jpg';
import { useIsOnline } from '../../hooks/useIsOnline';
import EmptyState from '../../ui/components/EmptyState';
import Screen from '../../ui/components/Screen';

/** Shown after a render error. */
const RecoveryScreen = ({ onRestart }) => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  // A cached response can be the cause. Offline, the cache is the only copy, so it stays.
  const restartApp = () => {
    if (isOnline) {
      queryClient.removeQueries();
    }
    onRestart();
  };

  return (
    <Screen>
      <EmptyState
        image={worriedCloudImage}
        title="Oh dear, we lost our page"
        message="Your books and credits are safe."
        action={{ label: 'Start again', icon: 'refresh', onPress: restartApp }}
      />
    </Screen>
  );
};

export default RecoveryScreen;
