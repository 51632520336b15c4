export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, underTitle: 28, gutter: 16 } as const;

export const corner = { small: 12, field: 16, chip: 20, card: 24, round: 999 } as const;

export const extent = {
  touch: 44,
  button: 56,
  row: 72,
  denseRow: 56,
  icon: 20,
  largeIcon: 28,
  tabBar: 64,
  /** Content stays this narrow on tablets and desktops. */
  column: 640,
} as const;

export const timing = { pressMs: 120, settleMs: 300 } as const;
