export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export interface ColorPair {
  fill: string;
  text: string;
}

export interface Palette {
  primary: string;
  onPrimary: string;
  background: string;
  surface: string;
  divider: string;
  chipBorder: string;
  fieldBorder: string;
  text: string;
  secondaryText: string;
  scrim: string;
  tones: Record<Tone, ColorPair>;
  urgent: ColorPair;
  /** Toasts and the offline bar. */
  inverse: ColorPair;
  /** Controls drawn over a photo, and the full-screen viewer. */
  overlay: ColorPair;
}

const URGENT: ColorPair = { fill: '#B91C1C', text: '#FFFFFF' };
const OVERLAY: ColorPair = { fill: '#0B1120', text: '#FFFFFF' };

export const LIGHT_PALETTE: Palette = {
  primary: '#1E40AF',
  onPrimary: '#FFFFFF',
  background: '#F1F5F9',
  surface: '#FFFFFF',
  divider: '#E2E8F0',
  chipBorder: '#CBD5E1',
  fieldBorder: '#8391A7',
  text: '#0F172A',
  secondaryText: '#526175',
  scrim: '#0F172A80',
  tones: {
    info: { fill: '#DBEAFE', text: '#1E40AF' },
    success: { fill: '#D1FAE5', text: '#065F46' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    error: { fill: '#FEE2E2', text: '#B91C1C' },
    neutral: { fill: '#E2E8F0', text: '#334155' },
  },
  urgent: URGENT,
  inverse: { fill: '#334155', text: '#FFFFFF' },
  overlay: OVERLAY,
};

export const DARK_PALETTE: Palette = {
  primary: '#7DB3FF',
  onPrimary: '#0F172A',
  background: '#0F172A',
  surface: '#1E293B',
  divider: '#334155',
  chipBorder: '#475569',
  fieldBorder: '#74839A',
  text: '#F1F5F9',
  secondaryText: '#A3B1C6',
  scrim: '#000000A6',
  tones: {
    info: { fill: '#1E3A5F', text: '#BFDBFE' },
    success: { fill: '#064E3B', text: '#A7F3D0' },
    warning: { fill: '#5B3210', text: '#FDE68A' },
    error: { fill: '#641B1B', text: '#FCA5A5' },
    neutral: { fill: '#334155', text: '#E2E8F0' },
  },
  urgent: URGENT,
  inverse: { fill: '#475569', text: '#FFFFFF' },
  overlay: OVERLAY,
};

/** The app icon's colors, which are the same in both themes. */
export const LOGO_COLORS = {
  background: '#1E40AF',
  leftTower: '#93C5FD',
  centerTower: '#FFFFFF',
  rightTower: '#BFDBFE',
  litWindow: '#F59E0B',
};
