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
  const isDraggingRef = useRef(false);
  const targetRef = useRef(initialPage);

  const scrollToPage = (position, behavior) => {
    targetRef.current = position;
    const scroller = scrollerRef.current;
    scroller.scrollTo({ left: position * scroller.clientWidth, behavior });
  };

  // Also runs once for the initial size.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() =>
      scrollToPage(targetRef.current, 'instant'),
    );
    observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, []);

  useImperativeHandle(ref, () => ({
    setPage: position => scrollToPage(position, 'smooth'),
    setPageWithoutAnimation: position => scrollToPage(position, 'instant'),
  }));

  const reportScrollState = pageScrollState =>
    onPageScrollStateChanged?.({ nativeEvent: { pageScrollState } });

  const handleDrag = () => {
    isDraggingRef.current = true;
    reportScrollState('dragging');
  };

  const handleScrollEnd = ({ currentTarget: { scrollLeft, clientWidth } }) => {
    const position = Math.round(scrollLeft / clientWidth);
    if (isDraggingRef.current) {
      targetRef.current = position;
    }
    isDraggingRef.current = false;
    onPageSelected({ nativeEvent: { position: targetRef.current } });
    reportScrollState('idle');
  };

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        style={scrollerStyle}
        onTouchMove={handleDrag}
        onWheel={handleDrag}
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
