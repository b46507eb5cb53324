export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 28, full: 999 } as const;

export const sizes = {
  smallIcon: 18,
  icon: 24,
  touchTarget: 48,
  button: 56,
  maxContentWidth: 640,
} as const;
