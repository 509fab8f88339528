import { cx } from 'class-variance-authority';
import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_COLOR_CLASSES, type TextColor } from '../theme/colors';
import { COMPACT_FONT_SCALE } from './font-scale';

export const IsCompactContext = createContext(false);

const VARIANTS = {
  display: { className: 'font-heavy text-3xl', maxFontScale: 1.3 },
  title: { className: 'font-heavy text-[22px] leading-7', maxFontScale: 1.5 },
  heading: { className: 'font-strong text-lg leading-6', maxFontScale: 1.8 },
  strong: { className: 'font-strong text-base', maxFontScale: 2 },
  body: { className: 'font-regular text-base', maxFontScale: 2 },
  caption: { className: 'font-regular text-sm', maxFontScale: 2 },
  badge: { className: 'font-strong text-sm', maxFontScale: 2 },
  label: {
    className: 'font-strong text-[13px] uppercase leading-4 tracking-[1px]',
    maxFontScale: 2,
  },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

/** `className` is for layout only; `variant` and `color` set the type. */
export function Text({ variant = 'body', color = 'ink', className, ...props }: TextProps) {
  const isCompact = useContext(IsCompactContext);
  return (
    <NativeText
      className={cx(VARIANTS[variant].className, TEXT_COLOR_CLASSES[color], className)}
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : VARIANTS[variant].maxFontScale}
      {...props}
    />
  );
}
