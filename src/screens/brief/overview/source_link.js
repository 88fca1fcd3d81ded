import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  formatSessionDate,
  getLocationLabel,
} from '../../../components/evidence/labels';
import {useOpenTranscript} from '../../../components/evidence/transcript_access';
import Icon from '../../../components/icon';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {joinDetails} from '../../../i18n/formatters';
import {
  findSession,
  getLatestSession,
} from '../../../stores/models/brief_record';
import {sizes} from '../../../theme';

const MAX_FONT_SCALE = 1.3;

/** A line's timestamp or page, which opens the transcript there. An earlier session's also has its date. */
export default function SourceLink({brief, line, style}) {
  const {t} = useTranslation();
  const openTranscript = useOpenTranscript(brief.id);
  if (line.segmentIds.length === 0) {
    return null;
  }
  const session = findSession(brief, line.sessionId);
  const location = getLocationLabel(line);
  const date =
    session === getLatestSession(brief)
      ? null
      : formatSessionDate(session, 'short');
  return (
    <Touchable
      role="link"
      aria-label={joinDetails([t('evidence.showSource'), location, date])}
      onPress={() => openTranscript(session.id, line.segmentIds[0])}
      style={[styles.link, style]}>
      {location ? (
        <Text
          variant="captionStrong"
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {location}
        </Text>
      ) : (
        <Icon name="document" size={17} color="accent" />
      )}
      {date && (
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {date}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
  },
});
