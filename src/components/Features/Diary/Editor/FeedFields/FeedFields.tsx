import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryForm} from '../../../../../domain/diary/form/entryForm';
import {formatFieldValue} from '../../../../../domain/diary/form/numberFields';
import {findLastBottleAmountMl} from '../../../../../domain/diary/recentEntries';
import {FEED_METHODS} from '../../../../../domain/diary/types';
import {useDiaryQuery} from '../../../../../hooks/diary/useDiaryQuery';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import SegmentedControl from '../../../../UI/SegmentedControl';
import BottleFields from '../BottleFields';
import BreastFields from '../BreastFields';

type Props = {editor: EntryEditorState};

export default function FeedFields({editor}: Props): ReactElement {
  const {t} = useTranslation();
  const {getValues, resetField} = useFormContext<EntryForm>();
  const method = useEntryField('method');
  const lastAmountText = formatFieldValue(
    'volume',
    useDiaryQuery(findLastBottleAmountMl),
    useUnitFormat(),
  );

  /** In a new feed, the method and its offered amount are defaults, which can be left without a question. */
  function resetMethod(newMethod: EntryForm['method']): void {
    const offeredAmounts = {breast: '', bottle: lastAmountText};
    if (getValues('volume') === offeredAmounts[method.value]) {
      resetField('volume', {defaultValue: offeredAmounts[newMethod]});
    }
    resetField('method', {defaultValue: newMethod});
  }

  return (
    <>
      <SegmentedControl
        label={t('diary.editor.method')}
        options={FEED_METHODS.map(value => ({value, label: t(`diary.methods.${value}`)}))}
        value={method.value}
        onChange={editor.entry ? method.onChange : resetMethod}
      />
      {method.value === 'breast' ? (
        <BreastFields editor={editor} />
      ) : (
        <BottleFields editor={editor} />
      )}
    </>
  );
}
