import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useCapabilities } from '../state/contexts';
import type { ThreadItem } from './threadItems';

interface ThreadScroll {
  isAtEnd: boolean;
  showEnd(): void;
  listProps: Partial<FlatListProps<ThreadItem>> & {
    ref: RefObject<FlatList<ThreadItem> | null>;
    onKeyDown?(event: KeyboardEvent): void;
  };
}

const NEAR_END = 80;
const ARROW_STEP = 40;
const ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

/** Scrolling for an inverted list, whose offset counts back from the newest item. */
export function useThreadScroll(newest: ThreadItem | undefined): ThreadScroll {
  const { hasKeyboard } = useCapabilities();
  const list = useRef<FlatList<ThreadItem>>(null);
  const view = useRef({ offset: 0, height: 0 });
  const [isAtEnd, setAtEnd] = useState(true);

  function scrollTo(offset: number): void {
    list.current?.scrollToOffset({ offset, animated: false });
  }

  // A browser ignores the anchor's threshold, and follows only from the very end.
  const followNewest = useEffectEvent(() => {
    if (view.current.offset > 0 && (isAtEnd || newest?.kind === 'unsent')) scrollTo(0);
  });
  useLayoutEffect(() => followNewest(), [newest?.key]);

  // Left to a browser, the keys would work upside down too.
  function scrollByKey(event: KeyboardEvent): void {
    const { offset, height } = view.current;
    const page = height - ARROW_STEP;
    const target = {
      ArrowUp: offset + ARROW_STEP,
      ArrowDown: offset - ARROW_STEP,
      PageUp: offset + page,
      PageDown: offset - page,
      Home: Number.MAX_SAFE_INTEGER,
      End: 0,
    }[event.key];
    if (target === undefined) return;
    event.preventDefault();
    scrollTo(target);
  }

  return {
    isAtEnd,
    showEnd: () => scrollTo(0),
    listProps: {
      ref: list,
      maintainVisibleContentPosition: ANCHOR,
      onKeyDown: hasKeyboard ? scrollByKey : undefined,
      onLayout({ nativeEvent: { layout } }) {
        view.current.height = layout.height;
      },
      onScroll({ nativeEvent: { contentOffset } }) {
        view.current.offset = contentOffset.y;
        setAtEnd(contentOffset.y < NEAR_END);
      },
    },
  };
}
