import {buildMeetingRun, SAMPLE_DEVICE} from '../../../test/samples';
import {buildMeeting, MEETING_ANSWERS} from '../../../test/samples/meeting';

const ASK = {...SAMPLE_DEVICE, path: '/briefs/launch?tab=ask'};
const ANSWERED = {
  ...ASK,
  briefs: [buildMeeting({answers: MEETING_ANSWERS.slice(0, 1)})],
};
const REQUEST = {question: 'When is the report due?'};

export default {
  'ask-empty': ASK,
  'ask-empty-document': {...SAMPLE_DEVICE, path: '/briefs/lease?tab=ask'},
  'ask-answering': {...ANSWERED, runs: [buildMeetingRun('ask', REQUEST)]},
  'ask-cited-answer': ANSWERED,
  'ask-listed-answer': {
    ...ASK,
    briefs: [
      buildMeeting({
        answers: [
          {
            ...MEETING_ANSWERS[0],
            question: 'What was decided?',
            answer:
              '• Move the launch to 22 March so that the pricing test can finish.\n• Keep the budget at $18,000.',
          },
        ],
      }),
    ],
  },
  'ask-not-covered': {
    ...ASK,
    briefs: [buildMeeting({answers: MEETING_ANSWERS})],
  },
  'ask-needs-connection': {...ANSWERED, isOnline: false},
  'ask-failed': {
    ...ANSWERED,
    runs: [
      buildMeetingRun('ask', REQUEST, {
        status: 'failed',
        errorCode: 'processing_failed',
      }),
    ],
  },
};
