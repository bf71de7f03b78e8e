import { AppState } from 'react-native';

/** @param {(inFront: boolean) => void} listener */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}
