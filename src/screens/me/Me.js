import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import Banner from '../../components/banner';
import {RowGroup} from '../../components/card';
import Row from '../../components/cells/row';
import LargeTitle from '../../components/header/large_title';
import SessionExpiredBanner from '../../components/session_expired_banner';
import {openSheet} from '../../components/sheets/sheet';
import {useSyncRefresh} from '../../components/sync_refresh';
import {useToast} from '../../components/toast';
import {getErrorMessage} from '../../i18n/errors';
import {spacing} from '../../theme';
import {getErrorCode} from '../../utils/errors';
import ProfileCard from './profile_card';
import {LanguageSettings, TaskSettings} from './settings_groups';

const SyncBanner = observer(() => {
  const {t} = useTranslation();
  const store = useStore();
  const {account, isOnline, sync} = store;
  if (account.needsSignIn) {
    return <SessionExpiredBanner style={styles.banner} />;
  }
  // A change that is being sent right now would only flash the banner.
  const isSyncBlocked = !isOnline || sync.errorCode !== null;
  if (!account.isSignedIn || sync.pendingCount === 0 || !isSyncBlocked) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="offline"
      message={t('me.syncPending', {count: sync.pendingCount})}
      actionLabel={isOnline ? t('common.retry') : undefined}
      onAction={store.refreshFromServer}
      style={styles.banner}
    />
  );
});

export default observer(function Me({navigation}) {
  const {t} = useTranslation();
  const {account, sync} = useStore();
  const refreshProps = useSyncRefresh();
  const showToast = useToast();

  async function signOut() {
    const count = sync.pendingCount;
    const isConfirmed = await openSheet('confirm', {
      title: t('me.signOutTitle'),
      message:
        count > 0 ? t('me.signOutPending', {count}) : t('me.signOutMessage'),
      confirmLabel: t('me.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await account
        .signOut()
        .catch(error =>
          showToast({message: getErrorMessage(getErrorCode(error))}),
        );
    }
  }

  return (
    <>
      <LargeTitle title={t('tabs.me')} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}>
        <ProfileCard />
        <SyncBanner />
        <LanguageSettings />
        <TaskSettings />
        {account.isSignedIn && (
          <RowGroup style={styles.accountGroup}>
            <Row
              icon="shield"
              title={t('account.title')}
              onPress={() => navigation.navigate('Account')}
            />
            <Row
              icon="signOut"
              title={t('me.signOut')}
              accessory={null}
              onPress={signOut}
            />
          </RowGroup>
        )}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  banner: {marginTop: spacing.md},
  accountGroup: {marginTop: spacing.gutter},
});
