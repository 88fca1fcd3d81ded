import {useEffect, useRef, useState} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useLayoutDirection} from '../i18n/direction';
import {spacing, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable, {IsSwipedContext} from './touchable';

const ACTION_WIDTH = 92;

// The library positions its actions by I18nManager, which follows a language change only after a restart.
const SWIPEABLE_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

/** Returns the props that offer `actions` to screen readers. Spread them on the row's control. */
export function getAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: ({nativeEvent}) =>
      actions.find(({name}) => name === nativeEvent.actionName)?.onPress(),
  };
}

/** `actions` is [{name, label, icon, isDestructive, onPress}], revealed at the row's end. */
export default function SwipeableRow({itemId, actions, children}) {
  const {colors} = useTheme();
  const direction = useLayoutDirection();
  const isRightToLeft = direction === 'rtl';
  const swipeableRef = useRef(null);
  // The buttons are mounted only during a swipe, which keeps the rows of a long list light.
  const [isSwiped, setIsSwiped] = useState(false);

  // FlashList recycles rows, so an open row would otherwise reappear under another item.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsSwiped(false);
  }, [itemId]);

  const renderActions = () => (
    <View
      aria-hidden
      style={[
        styles.actions,
        {direction, width: actions.length * ACTION_WIDTH},
      ]}>
      {isSwiped &&
        actions.map(({name, label, icon, isDestructive, onPress}) => (
          <Touchable
            key={name}
            tabIndex={-1}
            onPress={() => {
              swipeableRef.current.close();
              onPress();
            }}
            style={[
              styles.action,
              {backgroundColor: isDestructive ? colors.danger : colors.accent},
            ]}>
            <Icon name={icon} color="onAccent" />
            <Text
              variant="label"
              color="onAccent"
              isCentered
              maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      containerStyle={{direction: SWIPEABLE_DIRECTION}}
      childrenContainerStyle={{direction, backgroundColor: colors.surface}}>
      <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
