import i18next from 'i18next';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTHS} from '../utils/limits';
import {useStore} from './app_context';
import {getRunTitle} from './run_labels';
import {openSheet} from './sheets/sheet';

/** Resolves with true when the user agrees to lose a recording. */
export function confirmDiscardRecording({colorScheme} = {}) {
  return openSheet('confirm', {
    colorScheme,
    title: i18next.t('recorder.discardTitle'),
    message: i18next.t('recorder.discardMessage'),
    confirmLabel: i18next.t('common.discard'),
    cancelLabel: i18next.t('recorder.keep'),
    isDestructive: true,
  });
}

/** Actions that ask the user first. Each `delete…` resolves with whether it deleted. */
export function useBriefActions() {
  const {t} = useTranslation();
  const {briefs, runs} = useStore();

  async function confirmDelete(title) {
    const isConfirmed = await openSheet('confirm', {
      title: t('briefs.deleteTitle', {title}),
      message: t('briefs.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed === true;
  }

  return {
    async renameBrief(brief) {
      const title = await openSheet('textPrompt', {
        title: t('common.rename'),
        label: t('briefs.titleLabel'),
        initialValue: brief.title,
        maxLength: MAX_TEXT_LENGTHS.title,
      });
      if (title && title !== brief.title) {
        briefs.renameBrief(brief.id, title);
      }
    },

    async deleteBrief(brief) {
      const isConfirmed = await confirmDelete(brief.title);
      // A sync can remove the brief while the confirmation is open.
      if (isConfirmed && briefs.getBrief(brief.id)) {
        briefs.deleteBrief(brief.id);
      }
      return isConfirmed;
    },

    async deleteRun(run) {
      const isConfirmed = await confirmDelete(getRunTitle(run));
      if (isConfirmed && runs.getRun(run.id)) {
        runs.discardRun(run.id);
      }
      return isConfirmed;
    },
  };
}
