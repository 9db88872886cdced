export const durationsMs = {
  sheetOpen: 280,
  sheetClose: 200,

  barGrowth: 400,
  idlePulse: 4000,
} as const;
