// The palette is JSON because app.config.ts reads it too and cannot import TypeScript.
import palette from './colors.json';

export const colors = palette;

/** One family per weight: Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const radii = { field: 8, card: 12, panel: 16, sheet: 24 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  raised: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.16)' },
} as const;

export const GUTTER = 16;
export const WIDE_BREAKPOINT = 900;
export const contentWidths = { form: 440, readable: 720, wide: 1200 } as const;

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const statusColors = {
  neutral: { foreground: colors.muted, background: colors.field },
  brand: { foreground: colors.brand, background: colors.brandSoft },
  info: { foreground: colors.info, background: colors.infoSoft },
  success: { foreground: colors.success, background: colors.successSoft },
  warning: { foreground: colors.warning, background: colors.warningSoft },
  danger: { foreground: colors.danger, background: colors.dangerSoft },
} as const;

export type StatusTone = keyof typeof statusColors;
