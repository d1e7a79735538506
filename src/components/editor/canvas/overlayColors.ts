// These lines lie on artwork and products, so they are mid-tones that do not follow the theme.
export const PAGE_EDGE_COLOR = '#0000000F';
export const PRINT_AREA_COLOR = '#1E9BD7';
export const BLEED_COLOR = '#8E8E9699';
export const HANDLE_COLOR = '#FFFFFF';
export const HANDLE_ICON_COLOR = '#141316';
export const HANDLE_SHADOW = '0 0 0 1px #00000033, 0 1px 3px #0000004D';
