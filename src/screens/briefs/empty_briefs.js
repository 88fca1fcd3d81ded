import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useIsCompanion, useStore} from '../../components/app_context';
import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import EmptyState from '../../components/empty_state';
import LargeTitle from '../../components/header/large_title';
import PageIllustration from '../../components/page_illustration';
import QuoteIllustration from '../../components/quote_illustration';
import {useSyncRefresh} from '../../components/sync_refresh';
import Text from '../../components/text';
import {spacing} from '../../theme';
import {useAddActions} from '../add/add_actions';
import Notices from './notices';

const FirstBriefPrompt = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useStore();
  const isCompanion = useIsCompanion();
  const {uploadAudio, addDocument} = useAddActions();
  return (
    <EmptyState
      illustration={<QuoteIllustration />}
      title={t('briefs.empty.title')}
      message={t(
        isCompanion ? 'briefs.empty.companionMessage' : 'briefs.empty.message',
      )}>
      {!isCompanion && (
        <Button
          icon="microphone"
          title={t('briefs.record')}
          onPress={() => navigation.navigate('Recorder')}
        />
      )}
      <ButtonRow>
        <Button
          icon="upload"
          variant="secondary"
          title={t('briefs.uploadAudio')}
          onPress={uploadAudio}
        />
        <Button
          icon="documentAdd"
          variant="secondary"
          title={t('briefs.addDocument')}
          onPress={addDocument}
        />
      </ButtonRow>
      {!account.isSignedIn && account.runsLeft > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('briefs.empty.freeRuns', {count: account.runsLeft})}
        </Text>
      )}
    </EmptyState>
  );
});

export default observer(function EmptyBriefs() {
  const {t} = useTranslation();
  const {sync} = useStore();
  const refreshProps = useSyncRefresh();
  return (
    <>
      <LargeTitle title={t('tabs.briefs')} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}>
        <Notices style={styles.notices} />
        {sync.isFirstSyncPending ? (
          <EmptyState
            illustration={<PageIllustration />}
            title={t('briefs.loadingTitle')}
            message={t('briefs.loadingMessage')}>
            {sync.errorCode && (
              <Button
                title={t('common.retry')}
                variant="secondary"
                isLoading={sync.isSyncing}
                onPress={sync.requestSync}
              />
            )}
          </EmptyState>
        ) : (
          <FirstBriefPrompt />
        )}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.xxl},
  notices: {paddingHorizontal: spacing.gutter},
});
