import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';

export const styles = StyleSheet.create({
  container: {backgroundColor: colors.backgroundBottom},
  dimmer: {position: 'absolute', inset: 0, backgroundColor: colors.scrimLight},
  accessories: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth + 2 * spacing.md,
    paddingHorizontal: spacing.md,
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.surfaceBar,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget},
  wideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: 132,
    minHeight: sizes.touchTarget,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.controlBackground},
});
