import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/icon';
import IconTile from '../../components/icon_tile';
import PersonAvatar from '../../components/people/person_avatar';
import Text from '../../components/text';
import Touchable from '../../components/touchable';
import {
  getLatestSession,
  listParticipants,
} from '../../stores/models/brief_record';
import {sizes, spacing, useIsCompactLayout} from '../../theme';
import {describeBrief} from './labels';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 20;

function Participants({session}) {
  return (
    <View style={styles.avatars}>
      {listParticipants(session)
        .slice(0, MAX_AVATAR_COUNT)
        .map(speaker => (
          <PersonAvatar key={speaker.id} speaker={speaker} size={AVATAR_SIZE} />
        ))}
    </View>
  );
}

export default function BriefHeading({brief, selectedSession, onPickSession}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactLayout();
  const details = (
    <>
      {brief.kind === 'meeting' && !isCompact && (
        <Participants session={selectedSession ?? getLatestSession(brief)} />
      )}
      {brief.kind === 'document' && (
        <IconTile icon="document" tone="highlight" size={26} />
      )}
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.description}>
        {describeBrief(brief, selectedSession)}
      </Text>
    </>
  );
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {brief.title}
      </Text>
      {brief.sessions.length > 1 ? (
        <Touchable
          accessibilityHint={t('brief.chooseSession')}
          onPress={onPickSession}
          style={styles.details}>
          {details}
          <Icon
            name="chevronDown"
            size={15}
            color="textSecondary"
            style={styles.chevron}
          />
        </Touchable>
      ) : (
        <View style={styles.details}>{details}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start'},
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: spacing.xxs,
  },
  avatars: {flexDirection: 'row', gap: spacing.xxs},
  description: {flexShrink: 1},
  chevron: {marginStart: -spacing.xs},
});
