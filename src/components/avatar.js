import {StyleSheet, View} from 'react-native';
import {getAvatarColor, radii} from '../theme';
import Text from './text';

/** `initial` overrides the first letter of `name`, such as "2" for "Speaker 2". */
export default function Avatar({name, initial, size = 20, style}) {
  const [firstCharacter = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: getAvatarColor(name)},
        style,
      ]}>
      <Text
        variant="captionStrong"
        color="onAvatar"
        allowFontScaling={false}
        style={{fontSize: Math.round(4 + size / 3), lineHeight: size}}>
        {initial ?? firstCharacter.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
