import type {ReactElement} from 'react';
import {Controller, type FieldError, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type BabyDetailsError, MAX_NAME_LENGTH} from '../../../../domain/babies/babyDetails';
import type {BabyProfile} from '../../../../domain/babies/types';
import type {BabyForm} from '../../../../hooks/babies/useBabyDetailsForm';
import Card from '../../../UI/Card';
import type {Option} from '../../../UI/ChipGroup/ChipGroup';
import DateField from '../../../UI/DateField';
import Field from '../../../UI/Field';
import SegmentedControl from '../../../UI/SegmentedControl';
import SwitchRow from '../../../UI/SwitchRow';
import TextField from '../../../UI/TextField';
import {styles} from './styles';

type Props = {control: BabyForm['control']};

export default function BabyDetailsFields({control}: Props): ReactElement {
  const {t} = useTranslation();
  const isBornEarly = useWatch({control, name: 'isBornEarly'});
  const sexOptions: Option<BabyProfile['sex']>[] = [
    {value: 'f', label: t('babies.form.girl')},
    {value: 'm', label: t('babies.form.boy')},
    {value: null, label: t('babies.form.skip')},
  ];

  function formatError(error: FieldError | undefined): string | undefined {
    return error && t(`babies.errors.${error.message as BabyDetailsError}`);
  }

  return (
    <View style={styles.fields}>
      <Controller
        control={control}
        name="name"
        render={({field}) => (
          <TextField
            label={t('babies.form.name')}
            hint={t('common.optional')}
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({field, fieldState}) => (
          <DateField
            label={t('babies.form.birthDate')}
            error={formatError(fieldState.error)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Field label={t('babies.form.sex')} hint={t('babies.form.sexHint')}>
        <Controller
          control={control}
          name="sex"
          render={({field}) => (
            <SegmentedControl
              label={t('babies.form.sex')}
              options={sexOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Card style={styles.pretermCard}>
        <Controller
          control={control}
          name="isBornEarly"
          render={({field}) => (
            <SwitchRow
              title={t('babies.form.bornEarly')}
              subtitle={t('babies.form.bornEarlyHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {isBornEarly && (
          <Controller
            control={control}
            name="dueDate"
            render={({field, fieldState}) => (
              <DateField
                label={t('babies.form.dueDate')}
                error={formatError(fieldState.error)}
                value={field.value}
                onChange={field.onChange}
                style={styles.dueDate}
              />
            )}
          />
        )}
      </Card>
    </View>
  );
}
