import {SAMPLE_DEVICE} from '../../../test/samples';
import {buildFreeAccount, SAMPLE_LIST} from '../sample_list';
import {TASK_LIST} from './tasks';

const isCompanion = true;

export default {
  'web-sign-in': {isCompanion},
  'web-empty-account': {isCompanion, account: buildFreeAccount(0)},
  'web-list': {isCompanion, ...SAMPLE_LIST},
  'web-list-beside-detail': {
    isCompanion,
    ...SAMPLE_DEVICE,
    briefs: [...SAMPLE_DEVICE.briefs, ...SAMPLE_LIST.briefs.slice(2)],
    path: '/briefs/launch',
  },
  'web-tasks': {isCompanion, ...TASK_LIST},
  'web-task-detail': {
    isCompanion,
    ...TASK_LIST,
    interact: ({pressControl}) => pressControl('Send the report'),
  },
  'web-me': {isCompanion, ...SAMPLE_LIST, path: '/me'},
};
