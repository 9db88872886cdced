import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryDraft} from '../../../../../domain/diary/types';
import {useEntryDescription} from '../../../../../hooks/diary/useEntryDescription';
import {useNow} from '../../../../../hooks/useNow';
import {useTimeFormat} from '../../../../../hooks/useTimeFormat';
import ConfirmationSheet from '../../../../Modals/ConfirmationSheet';
import ListCard from '../../../../UI/ListCard';
import ListRow from '../../../../UI/ListRow';
import Text from '../../../../UI/Text';
import EntryIcon from '../../EntryIcon';

type Props = {entry: EntryDraft; onConfirm: () => void; onClose: () => void};

export default function DeleteEntryConfirmation({entry, onConfirm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime} = useTimeFormat();
  const {title, value} = useEntryDescription(entry, useNow());
  const noun = t(`diary.editor.nouns.${entry.type}`);
  return (
    <ConfirmationSheet
      title={t('diary.delete.title', {noun})}
      body={t('diary.delete.body')}
      confirmLabel={t('diary.delete.confirm', {noun})}
      cancelLabel={t('diary.delete.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}>
      <ListCard variant="inset">
        <ListRow
          title={title}
          subtitle={formatDayAndTime(entry.startAt)}
          leading={<EntryIcon type={entry.type} />}
          trailing={<Text variant="label">{value}</Text>}
        />
      </ListCard>
    </ConfirmationSheet>
  );
}
