import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  // The illustration takes the free height first; the spacer takes the rest.
  hero: {flexGrow: 100, height: 72, maxHeight: 236},
  illustration: {flex: 1},
  closeButton: {position: 'absolute', top: 0, right: 0},
  help: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  spacer: {flexGrow: 1, maxHeight: 120, marginTop: -spacing.sm},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
  },
});
