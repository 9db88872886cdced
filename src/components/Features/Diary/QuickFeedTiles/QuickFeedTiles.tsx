import PlayIcon from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findLastBreastSide, getNextSide} from '../../../../domain/diary/feedTimer';
import {findLastBottleAmountMl} from '../../../../domain/diary/recentEntries';
import {BREAST_SIDES, type BreastSide} from '../../../../domain/diary/types';
import {useDiaryQuery} from '../../../../hooks/diary/useDiaryQuery';
import {useReplaceWithEditor} from '../../../../hooks/diary/useReplaceWithEditor';
import {useRunningTimers} from '../../../../hooks/diary/useRunningTimers';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import {colors, entryColors} from '../../../../theme';
import FieldRow from '../../../Layout/FieldRow';
import {BottleIcon} from '../../../UI/icons';
import OptionTile from '../OptionTile';

type Props = {onStartSide: (side: BreastSide) => void; onRepeatBottle: (amountMl: number) => void};

export default function QuickFeedTiles({onStartSide, onRepeatBottle}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormat();
  const replaceWithEditor = useReplaceWithEditor();
  const {feedTimer} = useRunningTimers();
  const lastFeedSide = useDiaryQuery(findLastBreastSide);
  const lastAmountMl = useDiaryQuery(findLastBottleAmountMl);
  const lastSide = feedTimer?.lastSide ?? lastFeedSide;

  function renderSideTile(side: BreastSide): ReactElement {
    const isNext = lastSide !== null && side === getNextSide(lastSide);
    const iconColor = isNext ? colors.onAccent : entryColors.feed;
    const caption = t(isNext ? 'diary.quickLog.nextUp' : 'diary.quickLog.usedLast');
    return (
      <OptionTile
        key={side}
        label={t(`diary.quickLog.startSide.${side}`)}
        caption={lastSide ? caption : undefined}
        icon={<PlayIcon size={24} color={iconColor} fill={iconColor} />}
        fillColor={isNext ? entryColors.feed : undefined}
        onPress={() => onStartSide(side)}
      />
    );
  }

  return (
    <FieldRow minCellWidth={86}>
      {BREAST_SIDES.map(renderSideTile)}
      <OptionTile
        label={t('diary.methods.bottle')}
        caption={lastAmountMl ? formatVolume(lastAmountMl) : t('diary.quickLog.chooseAmount')}
        icon={<BottleIcon size={28} color={entryColors.feed} />}
        onPress={() =>
          lastAmountMl
            ? onRepeatBottle(lastAmountMl)
            : replaceWithEditor({type: 'feed', method: 'bottle'})
        }
      />
    </FieldRow>
  );
}
