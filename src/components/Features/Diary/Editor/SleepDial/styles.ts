import {StyleSheet} from 'react-native';
import {colors, entryColors, radii, spacing} from '../../../../../theme';

export const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.ringFill,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 208,
    height: 208,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: entryColors.sleep,
    backgroundColor: `${entryColors.sleep}1A`,
  },
});
