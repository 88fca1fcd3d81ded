import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

function scaleTextProps(props, fontScale) {
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  if (!fontSize || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return {
    ...props,
    style: [
      props.style,
      {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      },
    ],
  };
}

/** Imitates a phone's text size setting, which react-native-web does not have. */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
  for (const Component of [Text, TextInput]) {
    const {render} = Component;
    Component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
