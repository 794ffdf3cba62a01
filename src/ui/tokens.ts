export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { chip: 8, thumbnail: 12, control: 16, card: 20, sheet: 28, pill: 999 };

export const SIZE = { touchTarget: 44, button: 52, field: 56, swipeAction: 88 };

export const DURATION_MS = {
  press: 100,
  reducedMotion: 120,
  toggle: 160,
  rowCollapse: 200,
  hopArrival: 220,
  slideIn: 240,
  sheet: 280,
  verdict: 280,
  skeletonPulse: 1200,
};
