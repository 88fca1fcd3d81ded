import TextRecognition from '@react-native-ml-kit/text-recognition';
import {textRecognizer} from '../../src/services/text_recognizer';

const recognize = jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({
  blocks: [
    {lines: [{text: 'Lease'}]},
    {lines: [{text: 'Rent is due'}, {text: 'monthly.'}]},
  ],
});

test('lines are separated by a newline and blocks by a blank line', async () => {
  const text = await textRecognizer.recognizeText('file:///1.jpg', {
    language: 'en',
  });

  expect(text).toBe('Lease\n\nRent is due\nmonthly.');
});

test.each([
  ['auto', 'Latin'],
  ['hi', 'Devanagari'],
  ['zh-Hant', 'Chinese'],
])('language=%s selects the %s model', async (language, script) => {
  await textRecognizer.recognizeText('file:///1.jpg', {language});

  expect(recognize).toHaveBeenLastCalledWith('file:///1.jpg', script);
});
