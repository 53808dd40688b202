export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 20 } as const;

export const radii = { highlight: 8, tile: 14, input: 18, card: 24, largeCard: 30, sheet: 36, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, input: 54, row: 58, iconTile: 40, icon: 20 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 12px 26px rgba(34,29,20,0.07)',
  floating: '0 10px 30px rgba(2,6,23,0.28)',
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
