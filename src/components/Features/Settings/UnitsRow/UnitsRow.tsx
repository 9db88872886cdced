import RulerIcon from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {settingsSchema} from '../../../../domain/settings/types';
import {useLayout} from '../../../../hooks/useLayout';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectUnits} from '../../../../redux/selectors/settingsSelectors';
import {saveSettings} from '../../../../redux/thunks/settingsThunks';
import ListRow from '../../../UI/ListRow';
import SegmentedControl from '../../../UI/SegmentedControl';
import {styles} from './styles';

export default function UnitsRow(): ReactElement {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveTask();
  const selectedUnits = useAppSelector(selectUnits);
  const options = settingsSchema.shape.units.options.map(value => ({
    value,
    label: t(`settings.units.${value}`),
  }));
  const control = (
    <SegmentedControl
      label={t('settings.units.title')}
      isCompact={!hasLargeText}
      options={options}
      value={selectedUnits}
      onChange={units => runSave(() => dispatch(saveSettings({units})))}
      style={hasLargeText ? styles.stackedControl : styles.control}
    />
  );
  return (
    <View>
      <ListRow
        icon={RulerIcon}
        title={t('settings.units.title')}
        trailing={!hasLargeText && control}
      />
      {hasLargeText && control}
    </View>
  );
}
