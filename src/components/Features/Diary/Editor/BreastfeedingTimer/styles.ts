import {StyleSheet} from 'react-native';
import {entryColors, spacing} from '../../../../../theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: 6,
  },
  activeCard: {borderColor: entryColors.feed},
  text: {flex: 1},
  highlightedButton: {backgroundColor: entryColors.feed},
});
