import {StyleSheet, View} from 'react-native';
import {palettes} from '../theme';
import Text from './text';

export default function AppIcon({size}) {
  return (
    <View
      aria-hidden
      style={[
        styles.icon,
        {width: size, height: size, borderRadius: size * 0.24},
      ]}>
      <View style={[styles.stroke, {borderRadius: size * 0.04}]} />
      <Text
        variant="display"
        allowFontScaling={false}
        style={[styles.letter, {fontSize: size * 0.72, lineHeight: size}]}>
        A
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {overflow: 'hidden', backgroundColor: palettes.light.accent},
  stroke: {
    position: 'absolute',
    top: '66%',
    start: '18%',
    width: '64%',
    height: '13%',
    backgroundColor: palettes.light.highlightStrong,
    transform: [{rotate: '-3deg'}],
  },
  letter: {textAlign: 'center', color: palettes.light.onAccent},
});
