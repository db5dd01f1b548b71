import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../../ui/components/Notice';

/** "You're offline" with a `message` on what that means here. Renders nothing while online. */
const OfflineNotice = ({ message, style }) =>
  useIsOnline() ? null : (
    <Notice
      icon="cloud-offline"
      title="You're offline"
      message={message}
      style={style}
    />
  );

export default OfflineNotice;
