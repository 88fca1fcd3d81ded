import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/card';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {joinDetails} from '../../../i18n/formatters';
import {spacing, useIsCompactLayout} from '../../../theme';
import SourceLink from './source_link';

// A longer value would wrap in a card of half the width.
const MAX_HALF_WIDTH_LENGTH = 11;

export default function KeyNumbers({brief, leadSession, lines, onEdit}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.grid}>
      {lines.map(line => (
        <Card
          key={line.id}
          style={
            isCompact || line.text.length > MAX_HALF_WIDTH_LENGTH
              ? styles.fullWidth
              : styles.halfWidth
          }>
          <Touchable
            aria-label={joinDetails([line.label, line.text])}
            accessibilityHint={t('brief.editLine')}
            onPress={() => onEdit(line)}
            style={styles.content}>
            <Text variant="subtitle">{line.text}</Text>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {joinDetails([line.label, line.isEdited && t('brief.edited')])}
            </Text>
          </Touchable>
          <SourceLink
            brief={brief}
            leadSession={leadSession}
            line={line}
            style={styles.source}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
  content: {
    flexGrow: 1,
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  label: {marginEnd: 36},
  source: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});
