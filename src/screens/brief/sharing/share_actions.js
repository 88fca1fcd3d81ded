import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../../../components/app_context';
import {useToast} from '../../../components/toast';
import {renderBriefHtml} from './brief_html';
import {renderBriefText} from './brief_text';
import {buildExportDocument} from './export_document';

/** Returns the menu actions that share what is on screen: `selectedSession`, or the whole brief. */
export function useShareActions(brief, selectedSession) {
  const {t} = useTranslation();
  const store = useStore();
  const {sharing} = useServices();
  const showToast = useToast();
  const {title} = brief;

  async function shareText(exportDocument) {
    const {wasCopied} = await sharing.shareText({
      title,
      text: renderBriefText(exportDocument),
    });
    if (wasCopied) {
      showToast({message: t('share.copied')});
    }
  }

  async function copyText(exportDocument) {
    await sharing.copyText(renderBriefText(exportDocument));
    showToast({message: t('share.copied')});
  }

  const sharePdf = exportDocument =>
    sharing.sharePdf({title, html: renderBriefHtml(exportDocument)});

  const buildAction = (name, icon, sendDocument) => ({
    name,
    icon,
    label: t(`share.${name}`),
    onPress: () =>
      sendDocument(buildExportDocument(store, brief, selectedSession)).catch(
        () => showToast({message: t('share.failed')}),
      ),
  });

  return [
    buildAction('text', 'share', shareText),
    buildAction('copy', 'copy', copyText),
    buildAction('pdf', 'document', sharePdf),
  ];
}
