import {buildTask} from '../../../test/records';
import {buildMeetingRun, SAMPLE_DEVICE} from '../../../test/samples';
import {buildMeeting} from '../../../test/samples/meeting';
import {LARGE_LIST} from '../sample_list';

const [REPORT_TASK, ...OTHER_TASKS] = SAMPLE_DEVICE.tasks;
const MANUAL_TASK = {briefId: null, source: 'manual', deadlineExpression: null};
const PLAN = [
  'Ask Marcus for the last chart today.',
  'Put the numbers and the new launch date on the first page.',
  'Have Priya read the draft on Thursday.',
  'Send the report to the board by Friday.',
];

export const TASK_LIST = {
  ...SAMPLE_DEVICE,
  path: '/tasks',
  tasks: [
    ...SAMPLE_DEVICE.tasks,
    buildTask({
      ...MANUAL_TASK,
      id: 'role',
      text: 'Post the designer role',
      owner: 'Ana and Tom',
      dueDate: '2027-03-01',
    }),
    buildTask({
      ...MANUAL_TASK,
      id: 'agenda',
      text: 'Share the agenda',
      done: true,
    }),
  ],
};

/** Opens the task with `text`, and then presses the row with the label `labelKey`, if given. */
function openTask(text, labelKey) {
  return {
    ...TASK_LIST,
    async interact({pressControl, t}) {
      await pressControl(text);
      if (labelKey) {
        await pressControl(t(labelKey));
      }
    },
  };
}

export default {
  'tasks-empty': {path: '/tasks'},
  'tasks-all-done': {
    ...TASK_LIST,
    tasks: SAMPLE_DEVICE.tasks.map(task => ({...task, done: true})),
    interact: ({pressControl, t}) => pressControl(t('tasks.groups.done')),
  },
  'tasks-groups': TASK_LIST,
  'tasks-large-list': {...LARGE_LIST, path: '/tasks'},
  'tasks-long-text': {
    ...TASK_LIST,
    briefs: [
      buildMeeting(
        {title: 'Quarterly review of customer onboarding and support costs'},
        {name: null},
      ),
    ],
    tasks: [
      {
        ...REPORT_TASK,
        text: 'Send the report on onboarding and support costs to the board and to both auditors',
        owner: 'Maximiliane Oberhauser and Konstantinos Papadopoulos',
        ownerSpeakerId: null,
      },
      buildTask({
        briefId: 'launch',
        owner: null,
        dueDate: null,
        deadlineExpression: null,
      }),
      OTHER_TASKS[0],
    ],
  },
  'tasks-owner-filter': {
    ...TASK_LIST,
    interact: ({pressControl, t}) => pressControl(t('tasks.mine')),
  },
  'tasks-menu': {
    ...TASK_LIST,
    interact: ({pressControl}) =>
      pressControl(REPORT_TASK.text, 'button', {button: 'right'}),
  },
  'tasks-detail': openTask(REPORT_TASK.text),
  'tasks-detail-vague-deadline': openTask('Update the pricing page'),
  'tasks-detail-document': openTask('Pay the security deposit'),
  'tasks-new': {
    ...TASK_LIST,
    interact: ({pressControl, t}) => pressControl(t('tasks.new')),
  },
  'tasks-owner-picker': openTask(REPORT_TASK.text, 'tasks.owner'),
  'tasks-date-picker': openTask(REPORT_TASK.text, 'tasks.due'),
  'tasks-reminder-picker': openTask(REPORT_TASK.text, 'tasks.reminder'),
  'tasks-undo-delete': openTask(REPORT_TASK.text, 'tasks.delete'),
  'tasks-plan-loading': {
    ...openTask(REPORT_TASK.text),
    runs: [buildMeetingRun('plan', {}, {taskId: REPORT_TASK.id})],
  },
  'tasks-plan': {
    ...openTask(REPORT_TASK.text),
    tasks: [{...REPORT_TASK, plan: PLAN}, ...OTHER_TASKS],
  },
};
