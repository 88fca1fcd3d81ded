import {useNavigation} from '@react-navigation/native';
import {isSameDay} from 'date-fns/isSameDay';
import {min as getEarliestDate} from 'date-fns/min';
import {when} from 'mobx';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import {openSheet} from '../../components/sheets/sheet';
import {useToast} from '../../components/toast';
import {findSession, getSessionNumber} from '../../stores/models/brief_record';

/** Actions that ask the user, and then start a run that changes `brief`. */
export function useUpdateActions(brief) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, runs, settings} = useStore();
  const showToast = useToast();

  async function changeLanguage() {
    const code = await openSheet('languagePicker', {
      title: t('me.briefLanguage'),
      message: account.runsLeft === null ? null : t('brief.changeLanguageCost'),
      selectedCode: brief.outputLanguage,
      availableCodes: settings.serverLanguages?.output.concat(
        brief.sourceLanguage,
      ),
    });
    if (code && code !== brief.outputLanguage) {
      runs.enqueueLanguageChange(brief.id, code);
    }
  }

  async function pickSession() {
    return brief.sessions.length === 1
      ? brief.sessions[0]
      : findSession(brief, await openSheet('sessionPicker', {brief}));
  }

  async function changeDate(selectedSession) {
    const session = selectedSession ?? (await pickSession());
    if (!session) {
      return;
    }

    const date = await openSheet('dateTime', {
      title: t('add.meetingDateTitle'),
      message: t('brief.changeDateMessage'),
      initialValue: new Date(session.recordedAt),
      maximumDate: new Date(),
    });
    if (date && !isSameDay(date, session.recordedAt)) {
      runs.enqueueDateChange(
        brief.id,
        session.id,
        getEarliestDate([date, new Date()]),
      );
    }
  }

  async function announceSplit(runId) {
    await when(() => [undefined, 'ready'].includes(runs.getRun(runId)?.status));
    const briefId = runs.getRun(runId)?.request.newBriefId;
    if (briefId) {
      showToast({
        message: t('brief.splitDone'),
        actionLabel: t('common.open'),
        onAction: () => navigation.navigate('Brief', {briefId}, {pop: true}),
      });
    }
  }

  async function splitSession(session) {
    const isConfirmed = await openSheet('confirm', {
      title: t('brief.splitTitle', {number: getSessionNumber(brief, session)}),
      message: t('brief.splitMessage'),
      confirmLabel: t('brief.split'),
    });
    if (isConfirmed) {
      announceSplit(runs.enqueueSplit(brief.id, session.id));
    }
  }

  return {changeLanguage, changeDate, splitSession};
}
