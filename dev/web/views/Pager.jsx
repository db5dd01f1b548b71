import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stands in for react-native-pager-view. Swipe by touch or with a trackpad. */
const Pager = ({
  ref,
  initialPage = 0,
  onPageSelected,
  onPageScrollStateChanged,
  style,
  children,
}) => {
  const scrollerRef = useRef(null);
  const positionRef = useRef(initialPage);

  const scrollToPage = (position, behavior) => {
    const scroller = scrollerRef.current;
    scroller.scrollTo({ left: position * scroller.clientWidth, behavior });
  };

  useLayoutEffect(() => scrollToPage(positionRef.current, 'instant'), []);

  useImperativeHandle(ref, () => ({
    setPage: position => scrollToPage(position, 'smooth'),
    setPageWithoutAnimation: position => scrollToPage(position, 'instant'),
  }));

  const reportScrollState = pageScrollState =>
    onPageScrollStateChanged?.({ nativeEvent: { pageScrollState } });

  const handleScrollEnd = ({ currentTarget: { scrollLeft, clientWidth } }) => {
    const position = Math.round(scrollLeft / clientWidth);
    if (position !== positionRef.current) {
      positionRef.current = position;
      onPageSelected({ nativeEvent: { position } });
    }
    reportScrollState('idle');
  };

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        style={scrollerStyle}
        onTouchMove={() => reportScrollState('dragging')}
        onWheel={() => reportScrollState('dragging')}
        onScrollEnd={handleScrollEnd}
      >
        {Children.map(children, child => (
          <View style={styles.page}>{child}</View>
        ))}
      </div>
    </View>
  );
};

const scrollerStyle = {
  display: 'flex',
  height: '100%',
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
};

const styles = StyleSheet.create({
  page: { width: '100%', scrollSnapAlign: 'start' },
});

export default Pager;
