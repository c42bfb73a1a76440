import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability test polls a third party's server. The connection monitor does that job.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus = {
  /** Calls `onChange(isOnline)` now and on every change. An unknown state counts as online. */
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
