import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../../components/app_context';
import Banner from '../../../components/banner';
import {getSessionLabel} from '../../../components/evidence/labels';
import {formatDate} from '../../../i18n/formatters';
import {getLanguageName} from '../../../i18n/languages';
import {
  findLastMergedSession,
  getSessionNumber,
} from '../../../stores/models/brief_record';
import {useUpdateActions} from '../update_actions';

/** Names the one session being read, or else the session that was merged in. */
export const SessionBanner = observer(({brief, selectedSession, onShowAll}) => {
  const {t} = useTranslation();
  const {runs} = useStore();
  const {splitSession} = useUpdateActions(brief);
  if (selectedSession && brief.sessions.length > 1) {
    return (
      <Banner
        icon="sessions"
        message={getSessionLabel(brief, selectedSession)}
        actionLabel={t('common.showAll')}
        onAction={onShowAll}
      />
    );
  }
  const session = findLastMergedSession(brief);
  return session && !runs.isUpdatingBrief(brief.id) ? (
    <Banner
      icon="merge"
      message={t('brief.merged', {
        number: getSessionNumber(brief, session),
        date: formatDate(session.mergedAt, 'short'),
      })}
      actionLabel={t('brief.split')}
      onAction={() => splitSession(session)}
    />
  ) : null;
});

/** Says how the wording differs from the original, or from what the user asked for. */
export const LanguageBanners = observer(({brief}) => {
  const {t} = useTranslation();
  const {briefs, runs} = useStore();
  const {changeLanguage} = useUpdateActions(brief);
  const isTranslated = brief.outputLanguage !== brief.sourceLanguage;
  return (
    <>
      {brief.plainLanguage && (
        <Banner
          icon="plainLanguage"
          tone="neutral"
          message={t('brief.plainLanguage')}
          actionLabel={t('brief.showOriginal')}
          onAction={() => briefs.togglePlainLanguage(brief.id)}
        />
      )}
      {(brief.unavailableLanguage || isTranslated) && (
        <Banner
          icon="languages"
          tone="neutral"
          message={
            brief.unavailableLanguage
              ? t('brief.translationUnavailable', {
                  language: getLanguageName(brief.unavailableLanguage),
                })
              : t('brief.translated', {
                  language: getLanguageName(brief.sourceLanguage),
                })
          }
          actionLabel={
            runs.isUpdatingBrief(brief.id) ? null : t('brief.change')
          }
          onAction={changeLanguage}
        />
      )}
    </>
  );
});
