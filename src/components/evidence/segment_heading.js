import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatTimestamp} from '../../i18n/formatters';
import {spacing} from '../../theme';
import Icon from '../icon';
import {getSpeakerLabel} from '../people/labels';
import PersonAvatar from '../people/person_avatar';
import Text from '../text';

/** Who said a segment and when, or where a document's passage is. */
export default function SegmentHeading({session, segment}) {
  const {t} = useTranslation();
  const {speakerId, startMs, page} = segment;
  const speaker = session.speakers.find(({id}) => id === speakerId);
  if (startMs === null) {
    return (
      <View style={styles.heading}>
        <Icon name="document" size={16} color="textSecondary" />
        <Text variant="calloutStrong" style={styles.name}>
          {page === null ? t('evidence.passage') : t('evidence.page', {page})}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.heading}>
      {speaker && (
        <>
          <PersonAvatar speaker={speaker} />
          <Text variant="calloutStrong" numberOfLines={1} style={styles.name}>
            {getSpeakerLabel(speaker)}
          </Text>
        </>
      )}
      <Text variant="caption" color="textSecondary">
        {formatTimestamp(startMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flexShrink: 1},
});
