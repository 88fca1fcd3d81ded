import {createContext, useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** True inside a swiped row, whose release a browser would otherwise report as a press. */
export const IsSwipedContext = createContext(false);

/** A Pressable with the button role and the app's pressed and disabled states. */
export default function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  onPress,
  ...pressableProps
}) {
  const isSwiped = useContext(IsSwipedContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={isSwiped ? undefined : onPress}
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
