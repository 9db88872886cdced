import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceSheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1},
  section: {gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  footer: {paddingTop: spacing.xs},
});
