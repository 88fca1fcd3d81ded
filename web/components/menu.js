import {useState} from 'react';
import Touchable from '../../src/components/touchable';
import ContextMenuArea from './context_menu_area';
import MenuPopover from './menu_popover';

export default function Menu({
  actions,
  onSelect,
  opensOnLongPress,
  accessibilityLabel,
  children,
}) {
  const [anchorRect, setAnchorRect] = useState(null);

  function selectAction(id) {
    setAnchorRect(null);
    onSelect(id);
  }

  return (
    <>
      {opensOnLongPress ? (
        <ContextMenuArea onOpen={setAnchorRect}>{children}</ContextMenuArea>
      ) : (
        <Touchable
          aria-label={accessibilityLabel}
          aria-haspopup="menu"
          aria-expanded={anchorRect !== null}
          onPress={({target}) =>
            setAnchorRect(
              target.closest('[aria-haspopup]').getBoundingClientRect(),
            )
          }>
          {children}
        </Touchable>
      )}
      {anchorRect && (
        <MenuPopover
          anchorRect={anchorRect}
          actions={actions}
          label={accessibilityLabel}
          onSelect={selectAction}
          onClose={() => setAnchorRect(null)}
        />
      )}
    </>
  );
}
