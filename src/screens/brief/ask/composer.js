import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../../components/app_context';
import Banner from '../../../components/banner';
import IconButton from '../../../components/icon_button';
import SessionExpiredBanner from '../../../components/session_expired_banner';
import Text from '../../../components/text';
import TextInput from '../../../components/text_input';
import {joinDetails} from '../../../i18n/formatters';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {MAX_TEXT_LENGTHS} from '../../../utils/limits';

export default observer(function Composer({
  brief,
  draft,
  onChangeDraft,
  onAsk,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {account, canReachServer, isOnline} = useStore();
  const label = t(`ask.title.${brief.kind}`);
  const canSend = canReachServer && draft.trim() !== '';

  function sendDraft() {
    if (canSend) {
      onAsk(draft);
      onChangeDraft('');
    }
  }

  return (
    <View
      style={[styles.composer, {paddingBottom: insets.bottom + spacing.md}]}>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="offline"
          message={t('ask.needsConnection')}
        />
      )}
      {account.needsSignIn && <SessionExpiredBanner />}
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={onChangeDraft}
          maxLength={MAX_TEXT_LENGTHS.question}
          maxFontSizeMultiplier={1.5}
          enterKeyHint="send"
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrowUp"
          iconSize={20}
          variant="primary"
          label={t('ask.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {account.runsLeft !== null && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.3}>
          {joinDetails([
            t('ask.cost'),
            t('briefs.runsLeft', {count: account.runsLeft}),
          ])}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  composer: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {flex: 1, paddingHorizontal: 14},
}));
