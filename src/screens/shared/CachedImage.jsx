import { Image } from 'react-native';
import { useCachedImage } from '../../hooks/useCachedImage';

/** An image from a signed `url`, cached by `imageId`. See `useCachedImage`. */
const CachedImage = ({ imageId, url, sourceQueryKey, ...imageProps }) => (
  <Image
    {...useCachedImage({ imageId, url, sourceQueryKey })}
    {...imageProps}
  />
);

export default CachedImage;
