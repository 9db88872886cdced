import {StyleSheet} from 'react-native';
import {colors, entryColors, radii} from '../../../../../theme';

export const TICK_SPACING = 10;
const NEEDLE_HEIGHT = 42;
const LABEL_WIDTH = 60;

export const styles = StyleSheet.create({
  ruler: {flexDirection: 'row', justifyContent: 'center', height: 62, overflow: 'hidden'},
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TICK_SPACING,
    height: NEEDLE_HEIGHT,
    pointerEvents: 'none',
  },
  tick: {width: 2, height: 14, borderRadius: radii.full, backgroundColor: colors.fieldBorder},
  majorTick: {height: 26},
  feverTick: {backgroundColor: entryColors.temperature},
  needle: {width: 4, height: NEEDLE_HEIGHT, backgroundColor: colors.textPrimary},
  label: {
    position: 'absolute',
    top: NEEDLE_HEIGHT,
    left: (TICK_SPACING - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    userSelect: 'none',
  },
});
