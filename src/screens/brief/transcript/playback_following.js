import {useEffect, useEffectEvent, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

// The list is left alone for this long after it last moved.
const SCROLL_IDLE_MS = 1200;
// Leaves a previous segment of two lines in view above the current one.
export const CONTEXT_OFFSET = -92;

/**
 * Whether to scroll when playback moves from `previousIndex` to `activeIndex`: only while the user
 * is looking at what is playing, and only once it reaches the last rows in view.
 */
export function shouldFollowPlayback({
  previousIndex,
  activeIndex,
  startIndex,
  endIndex,
}) {
  const wasVisible = startIndex <= previousIndex && previousIndex <= endIndex;
  return wasVisible && activeIndex >= endIndex - 1;
}

/** Keeps the playing segment in view. Spread `listProps` on the FlashList. */
export function usePlaybackFollowing(activeIndex) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const previousIndexRef = useRef(activeIndex);
  const scrollStateRef = useRef({isDragging: false, lastScrollTimeMs: 0});

  function scrollToSegment(index) {
    listRef.current.scrollToIndex({
      index: Math.max(index, 0),
      viewOffset: CONTEXT_OFFSET,
      animated: !isMotionReduced,
    });
  }

  const followPlayback = useEffectEvent(previousIndex => {
    const {isDragging, lastScrollTimeMs} = scrollStateRef.current;
    const isIdle =
      !isDragging && Date.now() - lastScrollTimeMs > SCROLL_IDLE_MS;
    if (
      isIdle &&
      shouldFollowPlayback({
        previousIndex,
        activeIndex,
        ...listRef.current.computeVisibleIndices(),
      })
    ) {
      scrollToSegment(activeIndex);
    }
  });

  useEffect(() => {
    if (activeIndex !== previousIndexRef.current) {
      followPlayback(previousIndexRef.current);
      previousIndexRef.current = activeIndex;
    }
  }, [activeIndex]);

  const updateScrollState = changes =>
    Object.assign(scrollStateRef.current, changes);
  return {
    scrollToSegment,
    listProps: {
      ref: listRef,
      onScroll: () => updateScrollState({lastScrollTimeMs: Date.now()}),
      onScrollBeginDrag: () => updateScrollState({isDragging: true}),
      onScrollEndDrag: () => updateScrollState({isDragging: false}),
    },
  };
}
