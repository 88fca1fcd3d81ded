import {buildFreeAccount, SAMPLE_LIST} from '../sample_list';

const isCompanion = true;

export default {
  'web-sign-in': {isCompanion},
  'web-empty-account': {isCompanion, account: buildFreeAccount(0)},
  'web-list': {isCompanion, ...SAMPLE_LIST},
  'web-list-beside-detail': {
    isCompanion,
    ...SAMPLE_LIST,
    path: '/briefs/listed-launch',
  },
  'web-tasks': {isCompanion, ...SAMPLE_LIST, path: '/tasks'},
  'web-me': {isCompanion, ...SAMPLE_LIST, path: '/me'},
};
