import {buildBrief, buildContent, buildSegment, buildSession} from '../records';
import {buildCitedLine, buildMentionedTask} from './evidence';

// Each row is [id, page, text, isHeading].
// prettier-ignore
const PASSAGES = [
  ['termHeading', 1, 'Term and rent', true],
  ['term', 1, 'The Landlord lets the third floor of 14 Harbour Street to the Tenant for a term of 36 months.'],
  ['rent', 1, 'The monthly rent is $4,200, and rises by 4% on each anniversary of this Lease.'],
  ['deposit', 2, 'The Tenant shall pay a security deposit of $12,600 by 31 March 2027.'],
  ['renewalHeading', 7, 'Renewal and termination', true],
  ['renewal', 7, 'This Lease renews automatically for 24 months unless either party gives 90 days’ written notice.'],
  ['penalty', 9, 'On early termination the Tenant shall pay a sum equal to six months’ rent.'],
];

export const DOCUMENT_SEGMENTS = Object.fromEntries(
  PASSAGES.map(([id, page, text, isHeading = false]) => [
    id,
    buildSegment({
      id,
      sessionId: 'lease-file',
      speakerId: null,
      startMs: null,
      endMs: null,
      page,
      isHeading,
      text,
    }),
  ]),
);

const citePassage = (segmentId, text, label = null) =>
  buildCitedLine(DOCUMENT_SEGMENTS[segmentId], text, {label});

export const DOCUMENT_BRIEF = buildBrief({
  id: 'lease',
  kind: 'document',
  title: 'Office lease renewal',
  sessions: [
    buildSession({
      id: 'lease-file',
      sourceType: 'pdf',
      fileType: 'pdf',
      recordedAt: '2027-03-02T16:45:00Z',
      durationSec: 0,
      pageCount: 12,
      speakers: [],
    }),
  ],
  content: buildContent({
    summary: [
      citePassage(
        'term',
        'A three-year lease of the third floor at 14 Harbour Street, with rent that rises each year.',
      ),
    ],
    decisions: [],
    keyNumbers: [
      citePassage('rent', '$4,200', 'Monthly rent'),
      citePassage('deposit', '$12,600', 'Security deposit'),
      citePassage('term', '36 months', 'Term'),
      citePassage('rent', '4%', 'Yearly increase'),
    ],
    concerns: [
      citePassage(
        'renewal',
        'The lease renews automatically for 24 months without 90 days’ notice.',
      ),
      citePassage('penalty', 'Ending the lease early costs six months’ rent.'),
    ],
  }),
});

export const DOCUMENT_TASK = buildMentionedTask(
  DOCUMENT_SEGMENTS.deposit,
  {
    owner: 'Tenant',
    task: 'pay a security deposit',
    deadline: 'by 31 March 2027',
  },
  {
    id: 'deposit',
    briefId: 'lease',
    text: 'Pay the security deposit',
    owner: 'Tenant',
    dueDate: '2027-03-31',
  },
);
