import { StyleSheet, Text as NativeText } from 'react-native';
import { usePalette } from '../theme/Display';
import { TYPE } from '../theme/tokens';

/** @param {keyof typeof TYPE} variant */
const sized = variant => ({
  fontSize: TYPE[variant].size,
  lineHeight: Math.round(TYPE[variant].size * 1.28),
});

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TYPE, bold?: boolean, muted?: boolean, centred?: boolean, color?: string,
 *   level?: 1 | 2,
 * }} props `level` makes it a heading.
 */
export function Text({ variant = 'body', bold, muted, centred, color, level, style, ...rest }) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        variants[variant],
        bold && styles.bold,
        centred && styles.centred,
        { color: color ?? (muted ? palette.muted : palette.text) },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  caption: sized('caption'),
  small: sized('small'),
  body: sized('body'),
  heading: { ...sized('heading'), fontWeight: '700' },
  title: { ...sized('title'), fontWeight: '700' },
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});
