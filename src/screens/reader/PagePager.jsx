import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../app/contexts/ReducedMotionContext';
import { useServices } from '../../app/contexts/ServicesContext';
import layout from '../../ui/stylesheets/layout';
import PagePicture from './PagePicture';

/** The swipeable pictures, kept on `pageIndex`. `onSelectPage(index)` reports a swipe. */
const PagePager = ({ pages, pageIndex, isDrifting, onSelectPage, onPress }) => {
  const { Pager } = useServices().views;
  const isMotionReduced = useReducedMotion();
  const [initialPageIndex] = useState(pageIndex);
  const pagerRef = useRef(null);
  // The page that the pager shows or is moving to, and whether it was told to.
  const position = useRef({ index: pageIndex, isRequested: false });

  useEffect(() => {
    const distance = Math.abs(pageIndex - position.current.index);
    if (distance === 0) {
      return;
    }
    position.current = { index: pageIndex, isRequested: true };
    if (distance > 1 || isMotionReduced) {
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    } else {
      pagerRef.current.setPage(pageIndex);
    }
  }, [isMotionReduced, pageIndex]);

  // The pager reports requested moves too. A late report of an earlier one is not a swipe.
  const handlePageSelected = ({ nativeEvent: { position: index } }) => {
    if (!position.current.isRequested || index === position.current.index) {
      position.current = { index, isRequested: false };
      onSelectPage(index);
    }
  };

  const handleScrollStateChanged = ({ nativeEvent }) => {
    if (nativeEvent.pageScrollState === 'dragging') {
      position.current.isRequested = false;
    }
  };

  // The pager mounts every page, so only the neighbours get pictures. They wrap for Read again.
  const hasPicture = index =>
    Math.abs(index - pageIndex) <= 1 ||
    index === (pageIndex + 1) % pages.length;

  return (
    <Pager
      ref={pagerRef}
      testID="page-pager"
      initialPage={initialPageIndex}
      offscreenPageLimit={1}
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={handleScrollStateChanged}
      style={StyleSheet.absoluteFill}
    >
      {pages.map((page, index) => (
        <Pressable
          key={index}
          testID={`page-picture-${index}`}
          aria-hidden
          focusable={false}
          onPress={onPress}
          style={layout.fill}
        >
          {page && hasPicture(index) && (
            <PagePicture
              page={page}
              isCurrent={index === pageIndex}
              isDrifting={isDrifting && index === pageIndex && !isMotionReduced}
            />
          )}
        </Pressable>
      ))}
    </Pager>
  );
};

export default PagePager;
