import {range} from 'd3-array';
import {type ReactElement, useRef} from 'react';
import {type GestureResponderEvent, View} from 'react-native';
import {INITIAL_CELSIUS} from '../../../../../domain/diary/form/createDraft';
import {formatFieldValue, getFieldScale} from '../../../../../domain/diary/form/numberFields';
import {isFever} from '../../../../../domain/diary/temperatureAdvice';
import {ENTRY_RANGES} from '../../../../../domain/diary/validateEntry';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import Text from '../../../../UI/Text';
import {styles, TICK_SPACING} from './styles';

type Props = {celsius: number | null; onChange: (celsius: number) => void};

/** Enough to fill the widest sheet. */
const TICKS_PER_SIDE = 28;
/** A label further from the centre would be clipped on a narrow phone. */
const LABELED_TICKS_PER_SIDE = 13;
const TICKS_PER_DEGREE = 10;

/** A draggable ruler in tenths of a degree. Screen readers use the stepper above it. */
export default function TemperatureScale({celsius, onChange}: Props): ReactElement {
  const notation = useUnitFormat();
  const {fromStored, toStored} = getFieldScale('temperature', notation.units);
  const centerTick = Math.round(fromStored(celsius ?? INITIAL_CELSIUS) * TICKS_PER_DEGREE);
  const dragOriginRef = useRef({pageX: 0, tick: 0});

  function startDrag({nativeEvent}: GestureResponderEvent): void {
    dragOriginRef.current = {pageX: nativeEvent.pageX, tick: centerTick};
  }

  function continueDrag({nativeEvent}: GestureResponderEvent): void {
    const origin = dragOriginRef.current;
    const tick = origin.tick + Math.round((origin.pageX - nativeEvent.pageX) / TICK_SPACING);
    const {min, max} = ENTRY_RANGES.celsius;
    onChange(Math.min(max, Math.max(min, toStored(tick / TICKS_PER_DEGREE))));
  }

  function renderTick(tick: number): ReactElement {
    const tickCelsius = toStored(tick / TICKS_PER_DEGREE);
    const hasLabel =
      tick % TICKS_PER_DEGREE === 0 && Math.abs(tick - centerTick) <= LABELED_TICKS_PER_SIDE;
    return (
      <View key={tick} style={styles.cell}>
        <View
          style={[
            styles.tick,
            tick % (TICKS_PER_DEGREE / 2) === 0 && styles.majorTick,
            isFever(tickCelsius) && styles.feverTick,
            tick === centerTick && celsius !== null && styles.needle,
          ]}
        />
        {hasLabel && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {formatFieldValue('temperature', tickCelsius, notation)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      style={styles.ruler}>
      {range(centerTick - TICKS_PER_SIDE, centerTick + TICKS_PER_SIDE + 1).map(renderTick)}
    </View>
  );
}
