import {SFSymbol} from 'react-native-sfsymbols';

// `size` is a font size to SFSymbol, and a symbol is drawn larger than that.
const FONT_SIZE_RATIO = 0.82;

export default function SystemIcon({name, size, color}) {
  return (
    <SFSymbol
      name={name}
      color={color}
      size={size * FONT_SIZE_RATIO}
      style={{width: size, height: size}}
    />
  );
}
