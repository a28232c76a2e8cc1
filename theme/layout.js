export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };

export const radii = { tile: 14, input: 16, card: 20, sheet: 26, pill: 999 };

export const sizes = { touchTarget: 44, rowLeading: 40, input: 50, button: 52, tabBar: 60 };

export const shadows = {
  segment: { boxShadow: "0 1px 3px rgba(19, 32, 59, 0.18)" },
  raised: { boxShadow: "0 6px 14px rgba(21, 87, 224, 0.32)" },
  floating: { boxShadow: "0 8px 24px rgba(19, 32, 59, 0.22)" },
};
