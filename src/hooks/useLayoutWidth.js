import { useCallback, useState } from 'react';

/** Returns `[width, onLayout]`. `width` is 0 until the view that receives `onLayout` is measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen can report a width of 0; keeping the last width avoids a redraw when it returns.
  const onLayout = useCallback(({ nativeEvent }) => {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }, []);
  return [width, onLayout];
}
