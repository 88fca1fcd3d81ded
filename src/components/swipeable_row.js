import {useEffect, useRef} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useLayoutDirection} from '../i18n/direction';
import {spacing, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable, {PressableContext} from './touchable';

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

  // FlashList recycles rows, so an open row would otherwise reappear under another item.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({name, label, icon, isDestructive, onPress}) => (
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
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <PressableContext value={Pressable}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={isRightToLeft ? renderActions : undefined}
        renderRightActions={isRightToLeft ? undefined : renderActions}
        containerStyle={{direction: SWIPEABLE_DIRECTION}}
        childrenContainerStyle={{direction, backgroundColor: colors.surface}}>
        {children}
      </ReanimatedSwipeable>
    </PressableContext>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
