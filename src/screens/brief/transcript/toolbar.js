import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSessionLabel} from '../../../components/evidence/labels';
import Icon from '../../../components/icon';
import IconButton from '../../../components/icon_button';
import {openSheet} from '../../../components/sheets/sheet';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {sizes, spacing} from '../../../theme';

export default function TranscriptToolbar({brief, session, onSearch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const labelProps = {
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.4,
    style: styles.label,
  };

  async function pickSession() {
    const sessionId = await openSheet('sessionPicker', {
      brief,
      selectedId: session.id,
    });
    if (sessionId) {
      navigation.setParams({sessionId, segmentId: undefined});
    }
  }

  return (
    <View style={styles.toolbar}>
      {brief.sessions.length > 1 ? (
        <Touchable
          accessibilityHint={t('brief.chooseSession')}
          onPress={pickSession}
          style={styles.picker}>
          <Text variant="captionStrong" {...labelProps}>
            {getSessionLabel(brief, session)}
          </Text>
          <Icon name="chevronDown" size={15} color="textSecondary" />
        </Touchable>
      ) : (
        <Text variant="caption" {...labelProps}>
          {t(`transcript.hint.${brief.kind}`)}
        </Text>
      )}
      <IconButton
        icon="search"
        iconSize={19}
        color="textSecondary"
        label={t(`transcript.search.${brief.kind}`)}
        onPress={onSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
  },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: {flexShrink: 1},
});
