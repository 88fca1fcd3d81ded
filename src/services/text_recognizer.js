import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

// Each of these models also reads Latin script. ML Kit has no others.
const SCRIPTS_BY_LANGUAGE = {
  hi: TextRecognitionScript.DEVANAGARI,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  'zh-Hans': TextRecognitionScript.CHINESE,
  'zh-Hant': TextRecognitionScript.CHINESE,
};

export const textRecognizer = {
  async recognizeText(uri, {language}) {
    const script = SCRIPTS_BY_LANGUAGE[language] ?? TextRecognitionScript.LATIN;
    const {blocks} = await TextRecognition.recognize(uri, script);
    return blocks
      .map(({lines}) => lines.map(({text}) => text).join('\n'))
      .join('\n\n');
  },
};
