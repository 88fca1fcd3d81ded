import {createRun} from '../../src/stores/models/run_record';
import {buildAccount} from '../records';
import {DOCUMENT_BRIEF, DOCUMENT_SEGMENTS, DOCUMENT_TASK} from './document';
import {buildMeeting, MEETING_SEGMENTS, MEETING_TASKS} from './meeting';

const {kickoff, ...reviewSegments} = MEETING_SEGMENTS;
const {quota, settings} = buildAccount();

/** Options of createFakeEnvironment: Priya's account, with one meeting and one document. */
export const SAMPLE_DEVICE = {
  account: buildAccount({
    quota: {...quota, runsUsed: 3},
    settings: {...settings, displayName: 'Priya'},
  }),
  briefs: [buildMeeting(), DOCUMENT_BRIEF],
  tasks: [...MEETING_TASKS, DOCUMENT_TASK],
  segmentsBySessionId: {
    kickoff: [kickoff],
    review: Object.values(reviewSegments),
    'lease-file': Object.values(DOCUMENT_SEGMENTS),
  },
};

/** A run on the sample meeting. */
export function buildMeetingRun(kind, request, fields) {
  return createRun({
    id: `${kind}-run`,
    kind,
    briefId: 'launch',
    request,
    ...fields,
  });
}
