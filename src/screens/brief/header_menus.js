import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsCompanion, useStore} from '../../components/app_context';
import {useBriefActions} from '../../components/brief_actions';
import MenuButton from '../../components/header/menu';
import {joinDetails} from '../../i18n/formatters';
import {getLatestSession} from '../../stores/models/brief_record';
import {useShareActions} from './sharing/share_actions';
import {useUpdateActions} from './update_actions';

function usePlainLanguageAction(brief) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, briefs} = useStore();
  const usesRun = !brief.plainContent && account.runsLeft !== null;
  return {
    name: 'plainLanguage',
    icon: 'plainLanguage',
    label: brief.plainLanguage
      ? t('brief.showOriginal')
      : joinDetails([t('brief.plainLanguage'), usesRun && t('common.oneRun')]),
    onPress() {
      briefs.togglePlainLanguage(brief.id);
      navigation.setParams({tab: 'brief'});
    },
  };
}

/** The actions that start a run. None is offered while one is active, so none is paid for twice. */
function useRunActions(brief, selectedSession) {
  const {t} = useTranslation();
  const {runs} = useStore();
  const plainLanguageAction = usePlainLanguageAction(brief);
  const {changeLanguage, changeDate, splitSession} = useUpdateActions(brief);
  const session = selectedSession ?? getLatestSession(brief);
  if (runs.isUpdatingBrief(brief.id)) {
    return [];
  }
  return [
    plainLanguageAction,
    {
      name: 'language',
      icon: 'languages',
      label: t('brief.changeLanguage'),
      onPress: changeLanguage,
    },
    brief.kind === 'meeting' && {
      name: 'date',
      icon: 'calendar',
      label: t('brief.changeDate'),
      onPress: () => changeDate(selectedSession),
    },
    brief.sessions.length > 1 && {
      name: 'split',
      icon: 'split',
      label: t('brief.split'),
      onPress: () => splitSession(session),
    },
  ];
}

export default observer(function HeaderMenus({brief, selectedSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canRecord = !useIsCompanion() && brief.kind === 'meeting';
  const {renameBrief, deleteBrief} = useBriefActions();
  const shareActions = useShareActions(brief, selectedSession);
  const runActions = useRunActions(brief, selectedSession);

  async function deleteAndClose() {
    if (await deleteBrief(brief)) {
      navigation.goBack();
    }
  }

  const actions = [
    ...runActions,
    canRecord && {
      name: 'followUp',
      icon: 'microphone',
      label: t('brief.recordFollowUp'),
      onPress: () =>
        navigation.navigate('Recorder', {followUpBriefId: brief.id}),
    },
    {
      name: 'rename',
      icon: 'edit',
      label: t('common.rename'),
      onPress: () => renameBrief(brief),
    },
    {
      name: 'delete',
      icon: 'trash',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteAndClose,
    },
  ].filter(Boolean);

  return (
    <View style={styles.menus}>
      <MenuButton
        icon="share"
        label={t('share.title')}
        actions={shareActions}
      />
      <MenuButton icon="more" label={t('brief.more')} actions={actions} />
    </View>
  );
});

const styles = StyleSheet.create({
  menus: {flexDirection: 'row'},
});
