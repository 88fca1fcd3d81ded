import {FlashList} from '@shopify/flash-list';
import {Keyboard, View} from 'react-native';

// Anchoring would keep a new first row out of view, and follow a ticked task down to Done.
const SCROLL_ANCHORING = {disabled: true};

// A browser also reports the layout of a removed row, on which FlashList throws.
function Cell({onLayout, ...viewProps}) {
  return (
    <View
      onLayout={event => event.nativeEvent.layout.width > 0 && onLayout(event)}
      {...viewProps}
    />
  );
}

/** A FlashList whose rows are filtered or reordered while it is shown. */
export default function VirtualList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // In a browser, keyboardDismissMode would also react when a search scrolls the list.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
