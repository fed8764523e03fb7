import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONTS } from './typography';

export interface AppTheme extends MD3Theme {
  tokens: Colors;
  navigation: Theme;
}

function createTheme(
  paper: MD3Theme,
  navigation: Theme,
  tokens: Colors,
): AppTheme {
  return {
    ...paper,
    tokens,
    roundness: 3,
    fonts: mapValues(paper.fonts, font => ({
      ...font,
      fontFamily: font.fontWeight === '500' ? FONTS.medium : FONTS.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    })) as MD3Theme['fonts'],
    colors: {
      ...paper.colors,
      primary: tokens.accent,
      onPrimary: tokens.canvas,
      primaryContainer: tokens.wash,
      onPrimaryContainer: tokens.ink,
      secondaryContainer: tokens.wash,
      onSecondaryContainer: tokens.ink,
      tertiaryContainer: tokens.wash,
      onTertiaryContainer: tokens.ink,
      background: tokens.canvas,
      onBackground: tokens.ink,
      surface: tokens.card,
      onSurface: tokens.ink,
      surfaceVariant: tokens.surface,
      onSurfaceVariant: tokens.inkMuted,
      outline: tokens.fieldEdge,
      outlineVariant: tokens.hairline,
      error: tokens.danger,
      backdrop: tokens.backdrop,
      elevation: {
        ...mapValues(paper.colors.elevation, () => tokens.card),
        level0: tokens.transparent,
      },
    },
    navigation: {
      ...navigation,
      colors: {
        primary: tokens.accent,
        background: tokens.canvas,
        card: tokens.canvas,
        text: tokens.ink,
        border: tokens.hairline,
        notification: tokens.danger,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(
  MD3LightTheme,
  DefaultTheme,
  LIGHT_COLORS,
);
export const DARK_THEME = createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS);
