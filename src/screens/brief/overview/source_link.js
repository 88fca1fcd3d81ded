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
import {findSession} from '../../../stores/models/brief_record';
import {sizes} from '../../../theme';

/** A line's timestamp or page, which opens the transcript there. Outside `leadSession`, it is the line's date. */
export default function SourceLink({brief, leadSession, line, style}) {
  const {t} = useTranslation();
  const openTranscript = useOpenTranscript(brief.id);
  if (line.segmentIds.length === 0) {
    return null;
  }
  const session = findSession(brief, line.sessionId);
  const label =
    session === leadSession
      ? getLocationLabel(line)
      : formatSessionDate(session, 'short');
  return (
    <Touchable
      role="link"
      aria-label={joinDetails([t('evidence.showSource'), label])}
      onPress={() => openTranscript(session.id, line.segmentIds[0])}
      style={[styles.link, style]}>
      {label ? (
        <Text
          variant="captionStrong"
          color="accent"
          maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      ) : (
        <Icon name="document" size={17} color="accent" />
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
