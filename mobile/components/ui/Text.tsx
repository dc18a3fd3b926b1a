import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const WEIGHTS = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const;

const TONES = {
  ink: 'text-ink',
  body: 'text-body',
  muted: 'text-muted',
  neutral: 'text-muted',
  white: 'text-white',
  brand: 'text-brand',
  maroon: 'text-maroon',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
} as const;

const VARIANTS = {
  figure: { size: 'text-3xl tracking-tight', weight: 'bold', tone: 'ink' },
  title: { size: 'text-2xl tracking-tight', weight: 'bold', tone: 'ink' },
  heading: { size: 'text-lg leading-6', weight: 'semibold', tone: 'ink' },
  subheading: { size: 'text-base', weight: 'semibold', tone: 'ink' },
  body: { size: 'text-base', weight: 'normal', tone: 'ink' },
  label: { size: 'text-sm', weight: 'medium', tone: 'body' },
  small: { size: 'text-sm', weight: 'normal', tone: 'muted' },
  caption: { size: 'text-xs', weight: 'normal', tone: 'muted' },
} as const;

export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: keyof typeof WEIGHTS;
}

/** Keeps a sentence from wrapping between "R$" and its amount. */
function joinCurrencySigns(children: ReactNode): ReactNode {
  return typeof children === 'string' ? children.replace(/( R\$) /g, '$1\u00a0') : children;
}

/** Size, colour and weight are props; `className` is for layout and decoration. */
export function Text({
  variant = 'body',
  tone,
  weight,
  maxFontSizeMultiplier = 2,
  className = '',
  children,
  ...props
}: TextProps): ReactNode {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={`${defaults.size} ${WEIGHTS[weight ?? defaults.weight]} ${TONES[tone ?? defaults.tone]} ${className}`}
      {...props}
    >
      {joinCurrencySigns(children)}
    </NativeText>
  );
}
