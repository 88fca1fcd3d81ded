/** The URLs of the browser builds. Tabs stays beneath every route, so Back always leads somewhere. */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: {Briefs: '', Tasks: 'tasks', Me: 'me'}},
      Brief: 'briefs/:briefId',
      Recorder: 'record',
      Processing: 'processing/:runId',
      SignIn: 'sign-in',
      Account: 'account',
      Paywall: 'upgrade',
    },
  },
};
