import lottie from 'lottie-web/build/player/lottie_light';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Stands in for lottie-react-native. */
const Lottie = ({
  source,
  autoPlay = false,
  loop = true,
  progress = 0,
  style,
}) => {
  const containerRef = useRef(null);

  useEffect(() => {
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      animationData: window.structuredClone(source),
      autoplay: autoPlay,
      loop,
    });
    if (!autoPlay) {
      animation.goToAndStop(progress * animation.totalFrames, true);
    }
    return () => animation.destroy();
  }, [source, autoPlay, loop, progress]);

  return <View ref={containerRef} style={style} />;
};

export default Lottie;
