import {Fragment, type ReactElement} from 'react';
import type {TextStyle} from 'react-native';
import type {QuantityPart} from '../../../i18n/formatDuration';
import Text from '../Text';

type Props = {
  parts: QuantityPart[];
  size?: 'regular' | 'display';
  isTabular?: boolean;
  align?: TextStyle['textAlign'];
};

/** Large numbers with smaller units, such as "9 h 15 min". */
export default function Quantity({parts, size = 'regular', isTabular, align}: Props): ReactElement {
  const isDisplay = size === 'display';
  return (
    <Text variant={isDisplay ? 'display' : 'title2'} isTabular={isTabular} align={align}>
      {parts.map(({value, unit}, index) => (
        <Fragment key={index}>
          {value}
          {unit ? (
            <Text
              variant={isDisplay ? 'title2' : 'bodySmall'}
              weight="medium"
              color={isDisplay ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}>
              {index < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}
            </Text>
          ) : null}
        </Fragment>
      ))}
    </Text>
  );
}
