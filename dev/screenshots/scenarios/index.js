import account from './account';
import add from './add';
import ask from './ask';
import brief from './brief';
import briefs from './briefs';
import companion from './companion';
import paywall from './paywall';
import processing from './processing';
import recorder from './recorder';
import tasks from './tasks';
import transcript from './transcript';

/**
 * The states to capture, by name. A scenario has the options of createFakeEnvironment, and:
 * - `path`: the URL to open
 * - `isCompanion`: shows the web app in a desktop window
 * - `prepare({services, api})`: scripts the fakes before the launch
 * - `interact({store, services, api, t, pressControl, fillField})`: runs after the launch
 */
export const SCENARIOS = {
  ...briefs,
  ...recorder,
  ...add,
  ...processing,
  ...brief,
  ...transcript,
  ...ask,
  ...tasks,
  ...account,
  ...paywall,
  ...companion,
};
