export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;

export const radii = {field: 16, card: 24, tabBar: 28, sheet: 36, full: 999} as const;

export const sizes = {
  touchTarget: 48,
  control: 56,
  icon: 22,
  iconSmall: 18,
  maxColumnWidth: 600,
  twoPaneMinWidth: 720,
} as const;
