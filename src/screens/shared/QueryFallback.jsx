import { View } from 'react-native';
import worriedCloudImage from '../../assets/worriedCloud.jpg';
import EmptyState from '../../ui/components/EmptyState';
import Notice from '../../ui/components/Notice';
import { spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';

/**
 * Shown in place of a `query` without data: offline, an error with Retry, or the `skeleton`.
 * `isCompact` suits one section of a screen.
 */
const QueryFallback = ({ query, skeleton, isCompact = false }) => {
  const hasFailed = query.isError && !query.isFetching;
  if (!hasFailed && !query.isPaused) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={{ gap: spacing.lg }}
      >
        {skeleton}
      </View>
    );
  }
  const isOffline = query.isPaused || query.error.code === 'offline';
  const title = isOffline ? "You're offline" : "We couldn't load this";
  const message = isOffline
    ? 'Check your connection and try again.'
    : getErrorMessage(query.error);
  const action = { label: 'Retry', onPress: () => query.refetch() };
  if (isCompact) {
    // A paused query resumes by itself, and the screen's own notice says that it is offline.
    return query.isPaused ? (
      <Notice
        icon="cloud-offline"
        message="This appears once you're back online."
      />
    ) : (
      <Notice tone="danger" title={title} message={message} action={action} />
    );
  }
  return (
    <EmptyState
      image={worriedCloudImage}
      title={title}
      message={message}
      action={{ ...action, icon: 'refresh' }}
    />
  );
};

export default QueryFallback;
