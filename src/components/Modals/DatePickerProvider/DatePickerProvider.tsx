import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DatePickerContext, type PickDate} from '../../../context/DatePickerContext';
import {useServices} from '../../../context/ServicesContext';
import type {DatePickerRequest} from '../../../services/datePicker/types';
import Button from '../../UI/Button';
import ModalSheet from '../ModalSheet';
import {styles} from './styles';

type Props = {children: ReactNode};

type PendingPick = {request: DatePickerRequest; resolve: (value: Date | null) => void};

/** Provides `usePickDate`, and presents a picker that is only a view in a sheet. */
export default function DatePickerProvider({children}: Props): ReactElement {
  const {t} = useTranslation();
  const {datePicker} = useServices();
  const [pendingPick, setPendingPick] = useState<PendingPick | null>(null);

  const pickDate = useCallback<PickDate>(
    request =>
      datePicker.presentation === 'dialog'
        ? datePicker.pickDate(request)
        : new Promise(resolve => setPendingPick({request, resolve})),
    [datePicker],
  );

  function finishPick(value: Date | null): void {
    pendingPick?.resolve(value);
    setPendingPick(null);
  }

  return (
    <DatePickerContext value={pickDate}>
      {children}
      {pendingPick && datePicker.presentation === 'inline' && (
        <ModalSheet
          title={pendingPick.request.title}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => finishPick(pendingPick.request.value)}
            />
          }
          onClose={() => finishPick(null)}>
          <View style={styles.picker}>
            <datePicker.PickerView
              {...pendingPick.request}
              onChange={value =>
                setPendingPick({...pendingPick, request: {...pendingPick.request, value}})
              }
            />
          </View>
        </ModalSheet>
      )}
    </DatePickerContext>
  );
}
