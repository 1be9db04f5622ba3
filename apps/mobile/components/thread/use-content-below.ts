import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

/** In points. It exceeds a short bubble, which the list scrolls into view by itself. */
const MIN_HIDDEN_HEIGHT = 120;

interface ContentBelow extends Pick<
  ScrollViewProps,
  "onLayout" | "onScroll" | "onContentSizeChange"
> {
  hasContentBelow: boolean;
  isScrolled: boolean;
}

/** Tracks whether a scroll view has content below its viewport. */
export function useContentBelow(): ContentBelow {
  const metrics = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  function updateMetrics(change: Partial<typeof metrics.current>): void {
    const { contentHeight, viewportHeight, offset } = Object.assign(metrics.current, change);
    setHasContentBelow(contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT);
    setIsScrolled(offset > 0);
  }

  return {
    hasContentBelow,
    isScrolled,
    onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
  };
}
