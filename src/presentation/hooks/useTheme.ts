import { useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../constants/colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Palette {
  return useIsDarkTheme() ? DARK_PALETTE : LIGHT_PALETTE;
}
