import {StyleSheet, View} from 'react-native';
import {tones, useTheme} from '../theme';
import Icon from './icon';

export default function IconTile({icon, tone = 'accent', size = 40}) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
