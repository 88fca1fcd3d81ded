import {useRef} from 'react';
import {View} from 'react-native';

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

  function startLongPress({button, clientX, clientY, nativeEvent, target}) {
    cancelLongPress();
    if (button !== PRIMARY_BUTTON) {
      return;
    }
    const timeoutId = setTimeout(() => {
      // Otherwise the release would also count as a tap on the child.
      target.dispatchEvent(new PointerEvent('pointercancel', nativeEvent));
      onOpen(new DOMRect(clientX, clientY));
    }, LONG_PRESS_DELAY_MS);
    pendingPress.current = {timeoutId, x: clientX, y: clientY};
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
    <View
      onContextMenu={handleContextMenu}
      onPointerDown={startLongPress}
      onPointerMove={handlePointerMove}
      onPointerUp={cancelLongPress}
      onPointerLeave={cancelLongPress}
      onPointerCancel={cancelLongPress}>
      {children}
    </View>
  );
}
