import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, spacing} from '../../theme';
import HighlightedText from '../highlighted_text';
import Text from '../text';
import {SegmentFrame} from './segment_cell';

export default memo(function PassageCell({
  segment,
  ranges,
  isActive,
  startsPage,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {startsPage && (
        <View style={styles.pageBreak}>
          <Text variant="captionStrong" color="textSecondary">
            {t('evidence.page', {page: segment.page})}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <SegmentFrame
        isActive={isActive}
        style={[styles.passage, segment.isHeading && styles.heading]}>
        <HighlightedText
          selectable
          role={segment.isHeading ? 'heading' : undefined}
          variant={segment.isHeading ? 'heading' : 'body'}
          text={segment.text}
          ranges={ranges}
        />
      </SegmentFrame>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pageBreak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.border},
  passage: {paddingHorizontal: 11, paddingVertical: spacing.sm},
  heading: {paddingBottom: 0},
}));
