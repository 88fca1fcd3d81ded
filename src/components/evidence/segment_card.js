import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Card from '../card';
import IconButton from '../icon_button';
import Text from '../text';
import Touchable from '../touchable';
import {useClipPlayback} from './clip_playback';
import SegmentHeading from './segment_heading';

/** Quotes a segment, with a button that plays it. Without `onPress`, the whole card plays it. */
export default observer(function SegmentCard({session, segment, onPress}) {
  const {t} = useTranslation();
  const clip = useClipPlayback(session, segment);
  return (
    <Card>
      <Touchable
        role={onPress ? 'link' : 'button'}
        onPress={onPress ?? clip.togglePlayback}
        style={styles.content}>
        <View style={styles.heading}>
          <SegmentHeading session={session} segment={segment} />
        </View>
        <Text variant="callout" color="textSecondary" numberOfLines={4}>
          {t('evidence.quote', {text: segment.text})}
        </Text>
        {clip.message && <Text variant="captionStrong">{clip.message}</Text>}
      </Touchable>
      {segment.startMs !== null && (
        <IconButton
          icon={clip.icon}
          color="accent"
          label={clip.label}
          onPress={clip.togglePlayback}
          style={styles.play}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {gap: 6, padding: spacing.md},
  heading: {paddingEnd: spacing.xxl},
  play: {position: 'absolute', top: 0, end: 0},
});
