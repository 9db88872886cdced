import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FieldRow from '../../../../Layout/FieldRow';
import NameField from '../NameField';
import NumberField from '../NumberField';
import ShortTextField from '../ShortTextField';
import StartTimeField from '../StartTimeField';

export default function SolidsFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <NameField
        type="solids"
        label={t('diary.editor.food')}
        defaultNames={t('diary.editor.commonFoods', {returnObjects: true})}
      />
      <NumberField name="mass" label={t('diary.editor.amount')} hint={t('common.optional')} />
      <FieldRow>
        <ShortTextField
          name="reaction"
          label={t('diary.editor.reaction')}
          placeholder={t('common.optional')}
        />
        <StartTimeField />
      </FieldRow>
    </>
  );
}
