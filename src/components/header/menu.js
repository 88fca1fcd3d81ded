import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme';
import ActionMenu from '../action_menu';
import Icon from '../icon';

export default function MenuButton({icon, label, actions}) {
  return (
    <ActionMenu actions={actions} accessibilityLabel={label}>
      <View style={styles.target}>
        <Icon name={icon} size={23} />
      </View>
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
