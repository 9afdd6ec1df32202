export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { small: 6, tile: 14, field: 16, card: 22, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconTile: 40,
  avatarSmall: 36,
  avatar: 48,
  avatarLarge: 104,
  illustration: 220,
} as const;
