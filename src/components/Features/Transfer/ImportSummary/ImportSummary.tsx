import {groups} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryType} from '../../../../domain/diary/types';
import {getDayStart} from '../../../../domain/time/calendarDate';
import type {ImportPreview} from '../../../../domain/transfer/import/types';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {formatEntryCount, formatEntryDateRange} from '../../../../i18n/formatTransfer';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import Notice from '../../../UI/Notice';
import SectionTitle from '../../../UI/SectionTitle';
import Text from '../../../UI/Text';
import EntryIcon from '../../Diary/EntryIcon';
import PreviewHeading from '../PreviewHeading';
import SkippedRowGroup from '../SkippedRowGroup';

type Props = {preview: ImportPreview};

export default function ImportSummary({preview}: Props): ReactElement {
  const {t} = useTranslation();
  const baby = useActiveBaby();
  const {name, capitalizedName} = getBabyTextOptions(baby);
  const {entries, skippedRows, unrecognizedFileNames} = preview;
  const formats = preview.formats.map(format => t(`transfer.import.formats.${format}`)).join(', ');
  const overline = t('transfer.import.source', {formats});
  const entryCounts = Object.entries(preview.entryCounts) as [EntryType, number][];
  const birthDayStartAt = getDayStart(baby.birthDate).toISOString();

  return (
    <>
      {entries.length === 0 ? (
        <PreviewHeading
          overline={overline}
          title={t('transfer.import.nothingNew.title')}
          subtitle={t('transfer.import.nothingNew.body', {capitalizedName})}
        />
      ) : (
        <>
          <PreviewHeading
            overline={overline}
            title={t('transfer.import.previewTitle', {
              entries: formatEntryCount(entries.length),
              name,
            })}
            subtitle={formatEntryDateRange(entries)}
          />
          {entries.some(entry => entry.startAt < birthDayStartAt) && (
            <Notice
              tone="warning"
              title={t('transfer.import.beforeBirth.title', {name})}
              body={t('transfer.import.beforeBirth.body')}
            />
          )}
          <ListCard>
            {entryCounts
              .filter(([, count]) => count > 0)
              .map(([type, count]) => (
                <ListRow
                  key={type}
                  leading={<EntryIcon type={type} size={32} />}
                  title={t(`diary.types.${type}`)}
                  trailing={
                    <Text variant="label" isTabular>
                      {t('transfer.count', {count})}
                    </Text>
                  }
                />
              ))}
          </ListCard>
        </>
      )}
      {unrecognizedFileNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('transfer.import.unrecognizedFiles', {count: unrecognizedFileNames.length})}
          body={unrecognizedFileNames.join(', ')}
        />
      )}
      {skippedRows.length > 0 && (
        <>
          <SectionTitle title={t('transfer.import.skippedTitle', {count: skippedRows.length})} />
          <ListCard>
            {groups(skippedRows, row => row.reason).map(([reason, rows]) => (
              <SkippedRowGroup key={reason} reason={reason} rows={rows} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
