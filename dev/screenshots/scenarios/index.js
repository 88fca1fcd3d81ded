import account from './account';
import add from './add';
import briefs from './briefs';
import companion from './companion';
import paywall from './paywall';
import processing from './processing';
import recorder from './recorder';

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
  ...account,
  ...paywall,
  ...companion,
};
