import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';

/** Shows its actions, with the role `menuitem`, after a press or long press. */
export function FakeMenu({
  actions,
  onSelect,
  opensOnLongPress,
  accessibilityLabel,
  children,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = () => setIsOpen(true);
  const triggerProps = opensOnLongPress
    ? {accessible: false, onLongPress: openMenu}
    : {role: 'button', accessibilityLabel, onPress: openMenu};

  function selectAction(id) {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      <Pressable {...triggerProps}>{children}</Pressable>
      {isOpen &&
        actions.map(({id, title}) => (
          <Pressable key={id} role="menuitem" onPress={() => selectAction(id)}>
            <Text>{title}</Text>
          </Pressable>
        ))}
    </>
  );
}

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
export function FakeDatePicker(props) {
  return <View testID={`${props.mode}-picker`} {...props} />;
}
