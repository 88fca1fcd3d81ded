import {useNavigation} from '@react-navigation/native';
import {isToday} from 'date-fns/isToday';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import Avatar from '../../components/avatar';
import Banner from '../../components/banner';
import Button from '../../components/button';
import Card from '../../components/card';
import SummaryCell from '../../components/cells/summary_cell';
import IconTile from '../../components/icon_tile';
import Text from '../../components/text';
import {formatDate, formatTime, joinDetails} from '../../i18n/formatters';
import {createThemedStyles, radii, spacing} from '../../theme';

const AVATAR_SIZE = 44;

function formatSyncTime(syncedAt) {
  return isToday(syncedAt)
    ? formatTime(syncedAt)
    : formatDate(syncedAt, 'short');
}

function QuotaMeter({quota: {runsUsed, limit, resetsOn}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <View style={styles.meterLabels}>
        <Text variant="calloutStrong">
          {t('me.runsUsed', {used: Math.min(runsUsed, limit), count: limit})}
        </Text>
        {resetsOn && (
          <Text variant="caption" color="textSecondary">
            {t('me.resetsOn', {date: formatDate(resetsOn, 'long')})}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({length: limit}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < runsUsed && styles.usedSegment]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('me.runDefinition')}
      </Text>
    </View>
  );
}

export default observer(function ProfileCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {account, settings, sync} = useStore();
  const {email, plan, quota} = account.profile;
  return (
    <Card isPadded style={styles.card}>
      {account.isSignedIn ? (
        <SummaryCell
          leading={
            <Avatar name={settings.displayName ?? email} size={AVATAR_SIZE} />
          }
          title={email}
          details={joinDetails([
            t(`me.plans.${plan}`),
            sync.lastSyncedAt &&
              t('me.syncedAt', {time: formatSyncTime(sync.lastSyncedAt)}),
          ])}
        />
      ) : (
        <SummaryCell
          leading={<IconTile icon="person" tone="neutral" size={AVATAR_SIZE} />}
          title={t('me.guest')}
          details={t('me.guestDetail')}
        />
      )}
      {quota.limit === null ? (
        <Banner icon="checkCircle" message={t('me.unlimitedRuns')} />
      ) : (
        <QuotaMeter quota={quota} />
      )}
      {plan === 'free' && (
        <Button
          title={t('me.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {plan === 'guest' && (
        <>
          <Text variant="callout" color="textSecondary">
            {t('me.signInBenefit')}
          </Text>
          <Button
            title={t('signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {gap: spacing.lg},
  meter: {gap: spacing.sm},
  meterLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  segments: {flexDirection: 'row', gap: 3},
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  usedSegment: {backgroundColor: colors.accent},
}));
