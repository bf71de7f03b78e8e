import NetInfo from '@react-native-community/netinfo';

/** @param {(online: boolean) => void} listener @returns {() => void} */
export function watchConnection(listener) {
  // Its reachability check would call a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
