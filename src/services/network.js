import NetInfo from '@react-native-community/netinfo';

// The default probe polls a Google address, which says nothing about our server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
