/**
 * Phones detach a screen that is out of sight by themselves. In a browser it is skipped with
 * `content-visibility`, which unlike `display: none` keeps its layout, so coming back is quick.
 */
import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import { layout } from '../../components/theme/layout';

const SKIPPED = /** @type {import('react-native').ViewStyle} */ ({ contentVisibility: 'hidden' });

/** @param {{ children: React.ReactNode }} props */
function HiddenWhenAway({ children }) {
  return <View style={[layout.fill, !useIsFocused() && SKIPPED]}>{children}</View>;
}

/** @param {{ children: React.ReactNode }} props */
const inBrowser = ({ children }) => <HiddenWhenAway>{children}</HiddenWhenAway>;

export const screenLayout = Platform.OS === 'web' ? inBrowser : undefined;

/** In a browser, the one presentation under which the stack does not use `display: none`. */
export const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';
