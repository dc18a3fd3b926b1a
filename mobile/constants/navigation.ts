import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors, fontFamilies } from './theme';

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.white,
    text: colors.ink,
    border: colors.divider,
    notification: colors.brand,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.normal, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
};
