import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../components/app_context';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import QuoteIllustration from '../../components/quote_illustration';
import ScrollScreen from '../../components/scroll_screen';

const STATUS_ICONS = {
  needsPermission: 'microphone',
  denied: 'microphoneOff',
  storageFull: 'storage',
  failed: 'microphoneOff',
};

export function isBlockedStatus(status) {
  return status in STATUS_ICONS;
}

/** Explains why recording cannot start, and offers the step that unblocks it. */
export default function BlockedRecorder({status, followUpBriefId}) {
  const {t} = useTranslation();
  const {recorder} = useStore();
  const {permissions} = useServices();
  const permissionActions = {
    needsPermission: {
      title: t('recorder.allowMicrophone'),
      onPress: () => recorder.requestMicrophone({followUpBriefId}),
    },
    denied: {
      title: t('common.openSettings'),
      onPress: () => permissions.openSettings(),
    },
  };
  const retryAction = {
    title: t('common.retry'),
    onPress: () => recorder.openRecorder({followUpBriefId}),
  };
  return (
    <ScrollScreen
      footer={<Button {...(permissionActions[status] ?? retryAction)} />}>
      <EmptyState
        icon={STATUS_ICONS[status]}
        illustration={
          status === 'needsPermission' ? <QuoteIllustration /> : null
        }
        title={t(`recorder.${status}.title`)}
        message={t(`recorder.${status}.message`)}
        isFlush
      />
    </ScrollScreen>
  );
}
