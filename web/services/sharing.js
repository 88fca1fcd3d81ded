const PRINT_FRAME_ID = 'print-frame';

function copyText(text) {
  return navigator.clipboard.writeText(text);
}

function loadPrintFrame(html) {
  // The frame outlives the call, since `print` does not block in every browser.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, {
    id: PRINT_FRAME_ID,
    sandbox: 'allow-modals allow-same-origin',
    srcdoc: html,
    style: 'position: fixed; visibility: hidden',
  });
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export const sharing = {
  copyText,

  /** Copies `text` in a browser that has no share sheet. */
  async shareText({title, text}) {
    if (!navigator.share) {
      await copyText(text);
      return {wasCopied: true};
    }
    try {
      await navigator.share({title, text});
    } catch (error) {
      if (error.name !== 'AbortError') {
        throw error;
      }
    }
    return {wasCopied: false};
  },

  /** Opens the print dialog, which saves a PDF. */
  async sharePdf({title, html}) {
    const frame = await loadPrintFrame(html);
    frame.contentDocument.title = title;
    frame.contentWindow.print();
  },
};
