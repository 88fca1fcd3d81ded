import {StyleSheet} from 'react-native';
import Text from '../../../components/text';
import {spacing} from '../../../theme';

/** One paragraph, in which each sentence is a line that can be edited. */
export default function Summary({lines, onEdit}) {
  return (
    <Text style={styles.paragraph}>
      {lines.map(line => (
        // A browser would lay out the button role as a block, which breaks the paragraph.
        <Text key={line.id} role="link" onPress={() => onEdit(line)}>
          {`${line.text} `}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: {paddingTop: 6, paddingBottom: spacing.sm},
});
