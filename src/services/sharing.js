import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {writePdf} from './pdf';

function openShareSheet(title, content) {
  return Share.open({title, subject: title, failOnCancel: false, ...content});
}

export const sharing = {
  async shareText({title, text}) {
    await openShareSheet(title, {message: text});
    return {wasCopied: false};
  },

  async sharePdf({title, html}) {
    const path = await writePdf({title, html});
    await openShareSheet(title, {
      url: encodeURI(`file://${path}`),
      type: 'application/pdf',
    });
  },

  copyText: async text => Clipboard.setString(text),
};
