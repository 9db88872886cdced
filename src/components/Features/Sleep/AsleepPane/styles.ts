import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  dial: {alignSelf: 'center'},
  readout: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  illustration: {height: '40%', marginBottom: spacing.xs},
  estimateCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  historyHint: {flexGrow: 1, flexBasis: 160},
  secondaryAction: {marginTop: spacing.xs},
});
