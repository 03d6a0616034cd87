export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F8FA',
  surface: '#FFFFFF',
  inset: '#EDF0F4',
  border: '#DDE2E8',
  text: '#171C23',
  textSecondary: '#57616E',
  onFill: '#FFFFFF',
  primary: '#1459C7',
  primaryTint: '#E6EEFC',
  success: '#126B3B',
  successTint: '#E1F3E8',
  warning: '#8A5200',
  warningTint: '#FFF0CF',
  danger: '#BF2420',
  dangerTint: '#FCE9E7',
  scrim: '#11151A73',
  mapLand: '#E9EEE6',
  mapPark: '#D9E8D3',
  mapWater: '#CFE1F0',
  mapRoad: '#FFFFFF',
  mapRoadCasing: '#CBD2CE',
  mapMainRoad: '#FCE7AE',
  mapMainRoadCasing: '#E0C888',
  mapPath: '#A3B3A1',
  mapLineCasing: '#B9D0F7',
  mapOverride: '#FFC53D',
  mapOverrideCasing: '#8A5200',
  mapAccuracy: '#1459C729',
  mapMarkerOutline: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Palette = Record<ColorName, string> & { scheme: ColorScheme };

export const PALETTES: Record<ColorScheme, Palette> = {
  light: { scheme: 'light', ...LIGHT_COLORS },
  dark: {
    scheme: 'dark',
    background: '#11151A',
    surface: '#1C222A',
    inset: '#28303A',
    border: '#323B47',
    text: '#EDF1F6',
    textSecondary: '#A7B1BE',
    onFill: '#11151A',
    primary: '#8DB6FA',
    primaryTint: '#182C4C',
    success: '#7FD3A0',
    successTint: '#12301F',
    warning: '#FFC53D',
    warningTint: '#3A2E0E',
    danger: '#F5968E',
    dangerTint: '#3C1F1C',
    scrim: '#000000B3',
    mapLand: '#1A2028',
    mapPark: '#1A2822',
    mapWater: '#14283A',
    mapRoad: '#39434F',
    mapRoadCasing: '#141920',
    mapMainRoad: '#57616E',
    mapMainRoadCasing: '#141920',
    mapPath: '#47584F',
    mapLineCasing: '#1F3A63',
    mapOverride: '#FFC53D',
    mapOverrideCasing: '#5A4510',
    mapAccuracy: '#8DB6FA29',
    mapMarkerOutline: '#EDF1F6',
  },
};

/** Road number plates look as signposted in both schemes. */
export const SIGN_COLORS = { green: '#0B7A40', white: '#FFFFFF', black: '#171C23' };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** The text and icon colour of each tone, and the tint behind it. */
export const TONES: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  neutral: { foreground: 'textSecondary', tint: 'inset' },
  primary: { foreground: 'primary', tint: 'primaryTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
};
