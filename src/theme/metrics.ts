export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {tile: 16, header: 20, panel: 24, pill: 999};

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 52;
export const BOTTOM_BAR_HEIGHT = BUTTON_HEIGHT + 2 * spacing.md;
