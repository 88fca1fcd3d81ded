import {useRef} from 'react';

const LONG_PRESS_DELAY_MS = 500;
const MAX_MOVEMENT = 10;
const PRIMARY_BUTTON = 0;

/** Calls `onOpen(anchorRect)` on a right click or a long press. */
export default function ContextMenuArea({onOpen, children}) {
  const pendingPress = useRef(null);

  function cancelLongPress() {
    clearTimeout(pendingPress.current?.timeoutId);
    pendingPress.current = null;
  }

  function startLongPress({clientX, clientY, nativeEvent, target}) {
    const timeoutId = setTimeout(() => {
      // Otherwise the release would also count as a tap on the child.
      target.dispatchEvent(new PointerEvent('pointercancel', nativeEvent));
      onOpen(new DOMRect(clientX, clientY));
    }, LONG_PRESS_DELAY_MS);
    pendingPress.current = {timeoutId, x: clientX, y: clientY};
  }

  function handlePointerDown(event) {
    cancelLongPress();
    if (event.button === PRIMARY_BUTTON) {
      startLongPress(event);
    } else {
      // gesture-handler's Pressable would treat a right click as a tap.
      event.stopPropagation();
    }
  }

  function handlePointerMove({clientX, clientY}) {
    const press = pendingPress.current;
    if (
      press &&
      Math.hypot(clientX - press.x, clientY - press.y) > MAX_MOVEMENT
    ) {
      cancelLongPress();
    }
  }

  function handleContextMenu(event) {
    event.preventDefault();
    onOpen(new DOMRect(event.clientX, event.clientY));
  }

  return (
    <div
      onContextMenu={handleContextMenu}
      onPointerDownCapture={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={cancelLongPress}
      onPointerLeave={cancelLongPress}
      onPointerCancel={cancelLongPress}>
      {children}
    </div>
  );
}
