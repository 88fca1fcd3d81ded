import {reaction} from 'mobx';

const POLL_INTERVAL_MS = 2000;
// Events can be lost, so a connected app still polls, less often.
const POLLS_PER_RUN_CHECK = {connected: 3, disconnected: 1};
const POLLS_PER_SYNC = {connected: 60, disconnected: 5};

/** Listens and polls for as long as the server can be reached. Returns a function that stops. */
function connectToServer(root) {
  const {api, billing, runScheduler, settings, sync} = root;
  let socketState = 'disconnected';
  let pollCount = 0;

  function handleEvent(event) {
    socketState = event.type === 'closed' ? 'disconnected' : 'connected';
    if (event.type === 'ready') {
      root.refreshFromServer();
    } else if (event.type === 'job') {
      runScheduler.receiveJobEvent(event.job);
    } else if (event.type === 'sync' && root.account.isSignedIn) {
      sync.requestSync();
    }
  }

  function pollServer() {
    pollCount += 1;
    if (pollCount % POLLS_PER_RUN_CHECK[socketState] === 0) {
      runScheduler.advanceRuns();
    }
    if (
      pollCount %
        POLLS_PER_SYNC[sync.errorCode ? 'disconnected' : socketState] ===
      0
    ) {
      sync.requestSync();
    }
  }

  const closeSocket = api.connectEvents(handleEvent);
  const intervalId = setInterval(pollServer, POLL_INTERVAL_MS);
  root.refreshFromServer();
  settings.loadServerLanguages();
  billing.submitEntitlement();

  return () => {
    clearInterval(intervalId);
    closeSocket();
    runScheduler.suspendUploads();
  };
}

/** Reconnects whenever the network or the signed-in user changes. Returns a function that stops. */
export function watchServerConnection(root) {
  let disconnect = null;
  const stopReaction = reaction(
    () => root.canReachServer && (root.account.memberProfile?.id ?? 'guest'),
    identity => {
      disconnect?.();
      disconnect = identity ? connectToServer(root) : null;
    },
    {fireImmediately: true},
  );
  return () => {
    stopReaction();
    disconnect?.();
  };
}
