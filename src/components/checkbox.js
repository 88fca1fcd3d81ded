import {View} from 'react-native';
import {createThemedStyles, sizes} from '../theme';
import Icon from './icon';
import Touchable from './touchable';

export default function Checkbox({isChecked, label, onChange, style}) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, style]}>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && (
          <Icon name="check" size={15} color="onAccent" strokeWidth={3} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
