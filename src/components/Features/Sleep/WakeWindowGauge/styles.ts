import {StyleSheet, type ViewStyle} from 'react-native';
import {colors, radii} from '../../../../theme';

/** A box whose centre lies at its `left` and `top`. */
function createAnchoredBox(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

export const styles = StyleSheet.create({
  gauge: {alignSelf: 'center'},
  readout: {
    position: 'absolute',
    top: '19%',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    ...createAnchoredBox(38, 38),
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.textPrimary,
  },
  timeLabel: createAnchoredBox(104, 20),
});
