import {Text as NativeText} from 'react-native';
import {createThemedStyles} from '../theme';
import Text from './text';

function splitByRanges(text, ranges) {
  const parts = [];
  [...text].forEach((character, offset) => {
    const isHighlighted = ranges.some(
      ({start, end}) => start <= offset && offset < end,
    );
    const lastPart = parts[parts.length - 1];
    if (lastPart?.isHighlighted === isHighlighted) {
      lastPart.text += character;
    } else {
      parts.push({text: character, isHighlighted});
    }
  });
  return parts;
}

function TextParts({parts, ...textProps}) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {parts.map(({text, isHighlighted}, index) =>
        isHighlighted ? (
          <NativeText key={index} style={styles.highlight}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** `ranges` is [{start, end}] in Unicode code points, as the API counts. They may overlap. */
export default function HighlightedText({text, ranges = [], ...textProps}) {
  return <TextParts parts={splitByRanges(text, ranges)} {...textProps} />;
}

/** Highlights the <mark>…</mark> parts of a catalog string. Not for text from users. */
export function MarkedText({markup, ...textProps}) {
  const parts = markup
    .split(/<\/?mark>/)
    .map((text, index) => ({text, isHighlighted: index % 2 === 1}));
  return <TextParts parts={parts} {...textProps} />;
}

const useStyles = createThemedStyles(colors => ({
  highlight: {
    borderRadius: 4,
    backgroundColor: colors.highlight,
    color: colors.text,
  },
}));
