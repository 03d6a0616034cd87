export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sm: 10, md: 14, lg: 18, pill: 999 };

/** The smallest size of anything that is tapped, in gloves too. */
export const MIN_TARGET_SIZE = 48;

export const MAIN_ACTION_HEIGHT = 56;

/** How far the centre tab rises above the tab bar. */
export const TAB_BAR_OVERHANG = 18;

export const SHADOWS = {
  card: '0 2px 6px rgba(17, 21, 26, 0.05)',
  floating: '0 4px 12px rgba(17, 21, 26, 0.16)',
};
