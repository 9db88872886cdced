import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export const METER_HEIGHT = 56;
export const BAR_WIDTH = 5;

export const styles = StyleSheet.create({
  meter: {gap: spacing.md, paddingVertical: spacing.sm},
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: BAR_WIDTH,
    height: METER_HEIGHT,
  },
  bar: {width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.textPrimary},
});
