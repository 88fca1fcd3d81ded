import {MenuView} from '@react-native-menu/menu';
import {Platform} from 'react-native';
import {useTheme} from '../theme';

function toNativeAction(
  {id, title, systemImage, isDestructive = false},
  colors,
) {
  const color = isDestructive ? colors.danger : colors.text;
  return {
    id,
    title,
    titleColor: color,
    // Android would look the name up among the app's drawables.
    image: Platform.OS === 'ios' ? systemImage : undefined,
    imageColor: color,
    attributes: {destructive: isDestructive},
  };
}

export default function Menu({
  actions,
  onSelect,
  opensOnLongPress = false,
  accessibilityLabel,
  children,
}) {
  const {colors, colorScheme} = useTheme();
  // A long-press menu wraps a row that has its own role and label.
  const buttonProps = opensOnLongPress
    ? null
    : {accessible: true, accessibilityRole: 'button', accessibilityLabel};
  return (
    <MenuView
      {...buttonProps}
      actions={actions.map(action => toNativeAction(action, colors))}
      shouldOpenOnLongPress={opensOnLongPress}
      themeVariant={colorScheme}
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}>
      {children}
    </MenuView>
  );
}
