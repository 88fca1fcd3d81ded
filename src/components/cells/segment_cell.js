import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';
import SegmentHeading from '../evidence/segment_heading';
import HighlightedText from '../highlighted_text';
import Touchable from '../touchable';

/** The frame of a transcript row, which is a card while the row `isActive`. */
export function SegmentFrame({isActive, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isActive && styles.active, style]}>
      {children}
    </View>
  );
}

/** `onPress` gets the segment. With `onPressSpeaker`, the heading is a control that gets the speaker. */
export default memo(function SegmentCell({
  session,
  segment,
  ranges,
  isActive,
  onPress,
  onPressSpeaker,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const speaker = session.speakers.find(({id}) => id === segment.speakerId);
  const heading = <SegmentHeading session={session} segment={segment} />;
  return (
    <SegmentFrame isActive={isActive}>
      {speaker && onPressSpeaker ? (
        <Touchable
          accessibilityHint={t('people.renameSpeaker')}
          onPress={() => onPressSpeaker(speaker)}
          style={styles.heading}>
          {heading}
        </Touchable>
      ) : (
        <View style={[styles.heading, styles.inert]}>{heading}</View>
      )}
      <Touchable
        aria-selected={isActive}
        onPress={() => onPress(segment)}
        style={styles.body}>
        <HighlightedText text={segment.text} ranges={ranges} />
      </Touchable>
    </SegmentFrame>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    marginHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  active: {borderColor: colors.border, backgroundColor: colors.surface},
  heading: {
    zIndex: 1,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 11,
  },
  inert: {pointerEvents: 'none'},
  // The body extends beneath the heading, so that the rest of that line also presses it.
  body: {
    alignItems: 'flex-start',
    marginTop: -sizes.touchTarget,
    paddingTop: 37,
    paddingBottom: spacing.sm,
    paddingStart: 39,
    paddingEnd: spacing.md,
  },
}));
