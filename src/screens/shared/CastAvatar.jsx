import { queryKeys } from '../../config/queryKeys';
import Avatar from '../../ui/components/Avatar';
import layout from '../../ui/stylesheets/layout';
import CachedImage from './CachedImage';

/** A cast member's portrait, or their initial while they have none. */
const CastAvatar = ({ member, size, style }) => (
  <Avatar name={member.name} size={size} style={style}>
    {Boolean(member.referencePortraitUrl) && (
      <CachedImage
        imageId={member.portraitId}
        url={member.referencePortraitUrl}
        sourceQueryKey={queryKeys.cast}
        style={layout.fill}
      />
    )}
  </Avatar>
);

export default CastAvatar;
