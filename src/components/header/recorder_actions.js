import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsCompactLayout} from '../../theme';
import {useStore} from '../app_context';
import {confirmDiscardRecording} from '../brief_actions';
import Chip from '../chip';
import IconButton from '../icon_button';
import {useSpokenLanguage} from '../spoken_language';

export default observer(function RecorderActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {recorder} = useStore();
  const isCompact = useIsCompactLayout();
  const {languageName, pickLanguage} = useSpokenLanguage(
    recorder.sourceLanguage,
    recorder.setSourceLanguage,
  );
  const languageLabel = t('recorder.language', {language: languageName});

  async function discardRecording() {
    if (await confirmDiscardRecording({colorScheme: 'dark'})) {
      navigation.goBack();
      recorder.discardRecording();
    }
  }

  if (!recorder.isActive) {
    return null;
  }
  return (
    <View style={styles.actions}>
      <Chip
        icon="languages"
        color="text"
        aria-label={languageLabel}
        label={isCompact ? languageName : languageLabel}
        onPress={pickLanguage}
      />
      <IconButton
        icon="trash"
        iconSize={20}
        color="textSecondary"
        label={t('recorder.discardLabel')}
        onPress={discardRecording}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
