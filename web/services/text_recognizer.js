import {createWorker, OEM, PSM} from 'tesseract.js';

const ENGINE_URL = `${window.location.origin}/ocr`;

function startWorker() {
  return new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${ENGINE_URL}/worker.min.js`,
      corePath: ENGINE_URL,
      langPath: ENGINE_URL,
      // `createWorker` stays pending when the language data fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

export const textRecognizer = {
  // Only the English model is served, so it reads Latin script only.
  async recognizeText(uri) {
    const worker = await startWorker();
    try {
      await worker.setParameters({tessedit_pageseg_mode: PSM.AUTO});
      const {data} = await worker.recognize(uri, {rotateAuto: true});
      return data.text.trim();
    } finally {
      await worker.terminate();
    }
  },
};
