import {createContext, useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Lets a swipeable row substitute gesture-handler's Pressable, which a swipe cancels. */
export const PressableContext = createContext(Pressable);

/** A Pressable with the button role and the app's pressed and disabled states. */
export default function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}) {
  const PressableComponent = useContext(PressableContext);
  return (
    <PressableComponent
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
