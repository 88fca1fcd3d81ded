import {
  buildBrief,
  buildContent,
  buildLine,
  buildTask,
} from '../../../test/records';
import {buildMeetingRun, SAMPLE_DEVICE} from '../../../test/samples';
import {buildCitedLine} from '../../../test/samples/evidence';
import {buildMeeting, MEETING_SEGMENTS} from '../../../test/samples/meeting';

const MEETING = {...SAMPLE_DEVICE, path: '/briefs/launch'};
const UNNAMED_SPEAKER = {
  ...MEETING,
  briefs: [buildMeeting({}, {name: null})],
  tasks: SAMPLE_DEVICE.tasks.filter(task => task.briefId === 'launch'),
};

const showMeeting = fields => ({...MEETING, briefs: [buildMeeting(fields)]});
const showRun = (request, fields) => ({
  ...MEETING,
  runs: [buildMeetingRun('regenerate', request, fields)],
});

/** `texts` are a summary, two decisions and a key point. */
function buildRewordedContent(texts) {
  const {date, budget, signups} = MEETING_SEGMENTS;
  return buildContent({
    summary: [buildCitedLine(date, texts[0])],
    decisions: [
      buildCitedLine(date, texts[1]),
      buildCitedLine(budget, texts[2]),
    ],
    keyPoints: [buildCitedLine(signups, texts[3])],
  });
}

function selectMenuItem(labelKey) {
  return {
    ...MEETING,
    async interact({pressControl, t}) {
      await pressControl(t('brief.more'));
      await pressControl(t(labelKey), 'menuitem');
    },
  };
}

const openSessionPicker = ({pressControl, t}) =>
  pressControl(t('common.sessionCount', {count: 2}));

export default {
  'brief-meeting': MEETING,
  'brief-document': {...SAMPLE_DEVICE, path: '/briefs/lease'},
  'brief-empty-sections': {
    path: '/briefs/brief-1',
    tasks: [buildTask()],
    briefs: [
      buildBrief({
        title: 'Quick catch-up',
        content: buildContent({
          summary: [buildLine({text: 'Ana will send the report by Friday.'})],
          decisions: [],
        }),
      }),
    ],
  },
  'brief-session-picker': {...MEETING, interact: openSessionPicker},
  'brief-one-session': {
    ...MEETING,
    async interact(context) {
      await openSessionPicker(context);
      await context.pressControl('Launch kickoff', 'radio');
    },
  },
  'brief-unnamed-speaker': UNNAMED_SPEAKER,
  'brief-name-speaker': {
    ...UNNAMED_SPEAKER,
    interact: ({pressControl, t}) => pressControl(t('people.whoIsThis')),
  },
  'brief-edit-line': {
    ...MEETING,
    interact: ({pressControl}) => pressControl('Move the launch'),
  },
  'brief-regenerating': showRun({plainLanguage: true}),
  'brief-run-queued': {...showRun({outputLanguage: 'es'}), isOnline: false},
  'brief-run-failed': showRun(
    {plainLanguage: true},
    {status: 'failed', errorCode: 'processing_failed'},
  ),
  'brief-nothing-to-simplify': showRun(
    {plainLanguage: true},
    {status: 'failed', errorCode: 'nothing_to_simplify'},
  ),
  'brief-plain-language': showMeeting({
    plainLanguage: true,
    plainContent: buildRewordedContent([
      'The launch is now on 22 March. The price test needs more time.',
      'Launch on 22 March.',
      'Spend no more than $18,000.',
      '14% more people tried the product.',
    ]),
  }),
  'brief-translated': showMeeting({
    title: 'Plan de lanzamiento de primavera',
    outputLanguage: 'es',
    content: buildRewordedContent([
      'El lanzamiento pasa al 22 de marzo para que termine la prueba de precios.',
      'Mover el lanzamiento al 22 de marzo.',
      'Mantener el presupuesto en $18,000.',
      'Los registros de prueba subieron un 14%.',
    ]),
  }),
  'brief-translation-unavailable': showMeeting({unavailableLanguage: 'fr'}),
  'brief-menu': {
    ...MEETING,
    interact: ({pressControl, t}) => pressControl(t('brief.more')),
  },
  'brief-share-menu': {
    ...MEETING,
    interact: ({pressControl, t}) => pressControl(t('share.title')),
  },
  'brief-change-language': selectMenuItem('brief.changeLanguage'),
  'brief-change-date': {
    ...selectMenuItem('brief.changeDate'),
    briefs: [buildMeeting({sessions: buildMeeting().sessions.slice(1)})],
  },
  'brief-rename': selectMenuItem('common.rename'),
  'brief-delete': selectMenuItem('common.delete'),
  'brief-split': selectMenuItem('brief.split'),
  'brief-tasks': {...UNNAMED_SPEAKER, path: '/briefs/launch?tab=tasks'},
  'brief-no-tasks': {
    ...SAMPLE_DEVICE,
    tasks: [],
    path: '/briefs/launch?tab=tasks',
  },
  'brief-deleted': {...SAMPLE_DEVICE, path: '/briefs/deleted'},
};
