/**
 * Stands in for `react-native` in the browser, where text has no scale of its own. Here it grows
 * with the browser's default font size, as it does with the system's setting on a phone.
 */
import * as Web from 'react-native-web';

export * from 'react-native-web';

const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/**
 * @template {Pick<import('react-native').TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>} Props
 * @param {React.ComponentType<Props>} Component
 * @returns {React.ComponentType<Props>}
 */
function scaled(Component) {
  if (fontScale === 1) {
    return Component;
  }
  return function Scaled(props) {
    const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize = 14, lineHeight } = Web.StyleSheet.flatten(style) ?? {};
    const size = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return <Component {...props} style={[style, size]} />;
  };
}

export const Text = scaled(Web.Text);
export const TextInput = scaled(Web.TextInput);
export const useWindowDimensions = () => ({ ...Web.useWindowDimensions(), fontScale });
