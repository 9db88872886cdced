import RulerIcon from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {settingsSchema} from '../../../../domain/settings/types';
import {useSaveTask} from '../../../../hooks/useSaveTask';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {selectUnits} from '../../../../redux/selectors/settingsSelectors';
import {saveSettings} from '../../../../redux/thunks/settingsThunks';
import ListRow from '../../../UI/ListRow';
import SegmentedControl from '../../../UI/SegmentedControl';
import {styles} from './styles';

export default function UnitsRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveTask();
  const selectedUnits = useAppSelector(selectUnits);
  const options = settingsSchema.shape.units.options.map(value => ({
    value,
    label: t(`settings.units.${value}`),
  }));
  return (
    <ListRow
      icon={RulerIcon}
      title={t('settings.units.title')}
      trailing={
        <SegmentedControl
          label={t('settings.units.title')}
          isCompact
          options={options}
          value={selectedUnits}
          onChange={units => runSave(() => dispatch(saveSettings({units})))}
          style={styles.control}
        />
      }
    />
  );
}
