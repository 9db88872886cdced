import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {isRunningSleep} from '../../../../domain/diary/runningSleep';
import type {Interval} from '../../../../domain/diary/sleepIntervals';
import type {Entry} from '../../../../domain/diary/types';
import {useEntryDescription} from '../../../../hooks/diary/useEntryDescription';
import {useRegionSettings} from '../../../../hooks/useRegionSettings';
import {joinDetails} from '../../../../i18n/formatEntry';
import {formatClockTime} from '../../../../i18n/formatTime';
import {colors, sizes} from '../../../../theme';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import EntryIcon from '../EntryIcon';
import {ICON_SIZE, styles} from './styles';

type Props = {entry: Entry; day: Interval; now: Date; isFirst: boolean; isLast: boolean};

const TIME_WIDTHS = {clock24: 42, clock12: 64};
const MAX_TIME_FONT_SCALE = 1.3;
/** The value wraps under the title when less than this is left beside it. */
const MIN_TITLE_WIDTH = 80;

function TimelineRow({entry, day, now, isFirst, isLast}: Props): ReactElement {
  const navigation = useNavigation();
  const {uses24HourClock} = useRegionSettings();
  const {fontScale} = useWindowDimensions();
  const {title, detail, value} = useEntryDescription(entry, now, day);
  const subtitle = joinDetails([detail, entry.note]);
  // A sleep from the day before is listed at midnight.
  const time = formatClockTime(Math.max(Date.parse(entry.startAt), day.startMs), uses24HourClock);
  const timeWidth =
    TIME_WIDTHS[uses24HourClock ? 'clock24' : 'clock12'] * Math.min(fontScale, MAX_TIME_FONT_SCALE);

  return (
    <Touchable
      aria-label={[time, title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: entry.id})}
      style={styles.row}>
      <Text
        variant="bodySmall"
        color="textSecondary"
        align="right"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={{width: timeWidth}}>
        {time}
      </Text>
      <View style={styles.iconColumn}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <EntryIcon type={entry.type} size={ICON_SIZE} />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <View style={styles.content}>
        <View style={[styles.titles, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant="label">{value}</Text> : null}
      </View>
      <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />
    </Touchable>
  );
}

/** Only the text of a running sleep depends on `now`. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.entry === next.entry &&
    previous.day.startMs === next.day.startMs &&
    previous.isFirst === next.isFirst &&
    previous.isLast === next.isLast &&
    !isRunningSleep(next.entry)
  );
}

export default memo(TimelineRow, arePropsEqual);
