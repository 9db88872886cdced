import TrashIcon from 'lucide-react-native/icons/trash';
import {type ComponentType, type ReactElement, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {toFeedDraft} from '../../../../../domain/diary/feedTimer';
import type {EntryType} from '../../../../../domain/diary/types';
import {useDiaryOwnerName} from '../../../../../hooks/diary/useDiaryOwnerName';
import {
  type EditorTarget,
  type EntryEditorState,
  useEntryEditor,
} from '../../../../../hooks/diary/useEntryEditor';
import {colors, sizes} from '../../../../../theme';
import BottomSheet from '../../../../Modals/BottomSheet';
import Button from '../../../../UI/Button';
import IconButton from '../../../../UI/IconButton';
import EntryIcon from '../../EntryIcon';
import CryFields from '../CryFields';
import DeleteEntryConfirmation from '../DeleteEntryConfirmation';
import DiaperFields from '../DiaperFields';
import FeedFields from '../FeedFields';
import MedicineFields from '../MedicineFields';
import NoteField from '../NoteField';
import OverlongTimerNotice from '../OverlongTimerNotice';
import PumpingFields from '../PumpingFields';
import SleepFields from '../SleepFields';
import SolidsFields from '../SolidsFields';
import TemperatureFields from '../TemperatureFields';
import WeightFields from '../WeightFields';
import {styles} from './styles';

type Props = {target: EditorTarget};

const TYPE_FIELDS: Record<EntryType, ComponentType<{editor: EntryEditorState}>> = {
  sleep: SleepFields,
  feed: FeedFields,
  diaper: DiaperFields,
  solids: SolidsFields,
  temperature: TemperatureFields,
  weight: WeightFields,
  medicine: MedicineFields,
  pumping: PumpingFields,
  cry: CryFields,
};

export default function EntryEditor({target}: Props): ReactElement {
  const {t} = useTranslation();
  const ownerName = useDiaryOwnerName();
  const editor = useEntryEditor(target);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {entry, feedTimer, form} = editor;
  const {type} = target.initialDraft;
  const TypeFields = TYPE_FIELDS[type];
  const deletableDraft = entry ?? (feedTimer && toFeedDraft(feedTimer, new Date()));
  const title =
    entry && type !== 'cry'
      ? t('diary.editor.editTitle', {noun: t(`diary.editor.nouns.${type}`)})
      : t(`diary.types.${type}`);

  const footer = (
    <View style={styles.footer}>
      {deletableDraft && (
        <IconButton
          icon={TrashIcon}
          iconColor={colors.danger}
          size={sizes.control}
          label={t('diary.delete.open')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <Button
        label={t(feedTimer ? 'diary.editor.stopAndSave' : 'common.save')}
        isLoading={editor.isSaving}
        onPress={editor.saveEntry}
        style={styles.save}
      />
    </View>
  );

  return (
    <FormProvider {...form}>
      <BottomSheet
        title={title}
        subtitle={ownerName}
        leading={<EntryIcon type={type} />}
        footer={footer}
        hasUnsavedChanges={form.formState.isDirty}>
        <OverlongTimerNotice editor={editor} onDiscard={() => setIsConfirmingDelete(true)} />
        <TypeFields editor={editor} />
        <NoteField />
      </BottomSheet>
      {isConfirmingDelete && deletableDraft && (
        <DeleteEntryConfirmation
          entry={deletableDraft}
          onConfirm={editor.removeEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormProvider>
  );
}
