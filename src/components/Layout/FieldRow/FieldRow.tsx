import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

type Props = {
  /** A cell's least width at the default text size. Cells wrap below it. */
  minCellWidth?: number;
  children: ReactNode;
};

/** Controls side by side in cells of equal width. */
export default function FieldRow({minCellWidth = 130, children}: Props): ReactElement {
  const flexBasis = minCellWidth * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, {flexBasis}]}>
            {child}
          </View>
        ))}
    </View>
  );
}
