import DropletIcon from 'lucide-react-native/icons/droplet';
import DropletOffIcon from 'lucide-react-native/icons/droplet-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DIAPER_KINDS, type DiaperKind} from '../../../../domain/diary/types';
import {colors, entryColors} from '../../../../theme';
import FieldRow from '../../../Layout/FieldRow';
import {DirtyDiaperIcon, type IconComponent} from '../../../UI/icons';
import OptionTile from '../OptionTile';

type Props = {
  /** Makes the tiles radio buttons. Without it, each tile is an action. */
  selectedKind?: DiaperKind | null;
  onPress: (kind: DiaperKind) => void;
};

const KIND_ICONS: Record<DiaperKind, IconComponent[]> = {
  wet: [DropletIcon],
  dirty: [DirtyDiaperIcon],
  mixed: [DropletIcon, DirtyDiaperIcon],
  dry: [DropletOffIcon],
};

export default function DiaperKindTiles({selectedKind, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const isChoice = selectedKind !== undefined;
  return (
    <View role={isChoice ? 'radiogroup' : 'group'} aria-label={t('diary.editor.kind')}>
      <FieldRow minCellWidth={60}>
        {DIAPER_KINDS.map(kind => {
          const isSelected = isChoice ? kind === selectedKind : undefined;
          const iconColor = isSelected ? colors.onAccent : entryColors.diaper;
          return (
            <OptionTile
              key={kind}
              label={t(`diary.diaperKinds.${kind}`)}
              icon={KIND_ICONS[kind].map((Icon, index) => (
                <Icon key={index} size={28} color={iconColor} />
              ))}
              fillColor={isSelected ? entryColors.diaper : undefined}
              isSelected={isSelected}
              onPress={() => onPress(kind)}
            />
          );
        })}
      </FieldRow>
    </View>
  );
}
