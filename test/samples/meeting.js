import {
  buildBrief,
  buildContent,
  buildSegment,
  buildSession,
  buildSpeaker,
} from '../records';
import {buildCitedLine, buildMentionedTask} from './evidence';

// Each row is [id, sessionId, speakerId, startSec, text].
// prettier-ignore
const TURNS = [
  ['kickoff', 'kickoff', 'kickoff-priya', 95, 'We will launch to existing customers first.'],
  ['signups', 'review', 'ana', 151, 'Trial sign-ups are up fourteen percent since the new onboarding shipped.'],
  ['date', 'review', 'priya', 252, 'The pricing test needs two more weeks, so let’s go with the twenty-second.'],
  ['numbers', 'review', 'marcus', 702, 'The numbers are in, but nobody outside this room has seen them yet.'],
  ['report', 'review', 'priya', 724, 'Right. Ana, can you send the report to the board by Friday?'],
  ['accept', 'review', 'ana', 729, 'Sure, I just need the last chart.'],
  ['chart', 'review', 'marcus', 735, 'I’ll send you the chart today. What about the venue?'],
  ['venue', 'review', 'priya', 742, 'Two of the three are free that week. I’ll book one by the fifteenth.'],
  ['budget', 'review', 'marcus', 1145, 'Then we keep the budget at eighteen thousand.'],
  ['page', 'review', 'marcus', 1420, 'I’ll update the pricing page as soon as possible.'],
  ['annual', 'review', 'ana', 1878, 'Let’s come back to annual pricing once the test ends.'],
];

export const MEETING_SEGMENTS = Object.fromEntries(
  TURNS.map(([id, sessionId, speakerId, startSec, text]) => [
    id,
    buildSegment({
      id,
      sessionId,
      speakerId,
      startMs: startSec * 1000,
      endMs: startSec * 1000 + 4500,
      text,
    }),
  ]),
);

const citeSegment = (segmentId, text) =>
  buildCitedLine(MEETING_SEGMENTS[segmentId], text);

/** A meeting of two sessions. `speakerFields` overrides the third speaker, Marcus. */
export function buildMeeting(fields, speakerFields) {
  return buildBrief({
    id: 'launch',
    sessions: [
      buildSession({
        id: 'kickoff',
        title: 'Launch kickoff',
        recordedAt: '2027-02-24T09:30:00Z',
        durationSec: 1500,
        speakers: [buildSpeaker({id: 'kickoff-priya', name: 'Priya'})],
      }),
      buildSession({
        id: 'review',
        durationSec: 2530,
        mediaKey: 'media-1',
        mergedAt: '2027-03-03T10:14:00Z',
        speakers: [
          buildSpeaker({id: 'ana', name: 'Ana'}),
          buildSpeaker({id: 'priya', number: 2, name: 'Priya'}),
          buildSpeaker({
            id: 'marcus',
            number: 3,
            name: 'Marcus',
            ...speakerFields,
          }),
        ],
      }),
    ],
    content: buildContent({
      version: 2,
      summary: [
        citeSegment('kickoff', 'The team agreed who the launch is for.'),
        citeSegment(
          'date',
          'The launch moves to 22 March so that the pricing test can finish.',
        ),
        citeSegment(
          'budget',
          'The venue is not booked yet and the budget stays at $18,000.',
        ),
      ],
      decisions: [
        citeSegment('kickoff', 'Launch to existing customers first.'),
        citeSegment('date', 'Move the launch to 22 March.'),
        citeSegment('budget', 'Keep the budget at $18,000.'),
      ],
      keyPoints: [
        citeSegment(
          'signups',
          'Trial sign-ups rose 14% after the new onboarding shipped.',
        ),
        citeSegment('venue', 'Two of three venues are free that week.'),
      ],
      followUps: [
        citeSegment('annual', 'Revisit annual pricing once the test ends.'),
      ],
    }),
    ...fields,
  });
}

function buildMeetingTask(segmentId, phrases, fields) {
  return buildMentionedTask(MEETING_SEGMENTS[segmentId], phrases, {
    id: segmentId,
    briefId: 'launch',
    owner: null,
    ...fields,
  });
}

export const MEETING_TASKS = [
  buildMeetingTask(
    'report',
    {owner: 'Ana', task: 'send the report to the board', deadline: 'by Friday'},
    {
      text: 'Send the report to the board',
      ownerSpeakerId: 'ana',
      dueDate: '2027-03-05',
    },
  ),
  buildMeetingTask(
    'chart',
    {owner: 'I’ll', task: 'send you the chart', deadline: 'today'},
    {
      text: 'Send Ana the last chart',
      ownerSpeakerId: 'marcus',
      dueDate: '2027-03-03',
    },
  ),
  buildMeetingTask(
    'venue',
    {owner: 'I’ll', task: 'book one', deadline: 'by the fifteenth'},
    {text: 'Book the venue', ownerSpeakerId: 'priya', dueDate: '2027-03-15'},
  ),
  buildMeetingTask(
    'page',
    {
      owner: 'I’ll',
      task: 'update the pricing page',
      deadline: 'as soon as possible',
    },
    {text: 'Update the pricing page', ownerSpeakerId: 'marcus', dueDate: null},
  ),
];

export const MEETING_ANSWERS = [
  {
    id: 'answer-1',
    question: 'Why did the launch move?',
    answer:
      'The pricing test needs two more weeks, so the launch moves to 22 March.',
    isAnswerable: true,
    citations: [{sessionId: 'review', segmentId: 'date'}],
    createdAt: '2027-03-03T10:20:00Z',
  },
  {
    id: 'answer-2',
    question: 'Who is doing the catering?',
    answer: 'Not covered in this content',
    isAnswerable: false,
    citations: [],
    createdAt: '2027-03-03T10:21:00Z',
  },
];
