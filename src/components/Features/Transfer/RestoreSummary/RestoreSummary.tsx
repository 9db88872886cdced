import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {toCalendarDate} from '../../../../domain/time/calendarDate';
import type {Backup} from '../../../../domain/transfer/backup/backupFormat';
import type {BabyMatch} from '../../../../domain/transfer/backup/matchBabies';
import {planRestore} from '../../../../domain/transfer/backup/planRestore';
import {useAppStore} from '../../../../hooks/useStore';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import {formatEntryCount, formatEntryDateRange} from '../../../../i18n/formatTransfer';
import {selectEntriesByMonth} from '../../../../redux/selectors/diarySelectors';
import DetailRow from '../../../UI/DetailRow';
import ListCard from '../../../UI/ListCard';
import Notice from '../../../UI/Notice';
import SectionTitle from '../../../UI/SectionTitle';
import PreviewHeading from '../PreviewHeading';
import RestoreBabyCard from '../RestoreBabyCard';

type Props = {
  backup: Backup;
  babyMatches: BabyMatch[];
  onBabyMatchesChange: (babyMatches: BabyMatch[]) => void;
};

export default function RestoreSummary({
  backup,
  babyMatches,
  onBabyMatchesChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  // Not subscribed to the store: the counts would change to zero while the screen closes.
  const plan = useMemo(() => {
    const state = store.getState();
    return planRestore(state, selectEntriesByMonth(state), backup, babyMatches);
  }, [store, backup, babyMatches]);

  const counts = [
    {name: 'newEntries', count: plan.added.length},
    {name: 'updatedEntries', count: plan.updated.length},
    {name: 'unchangedEntries', count: plan.unchangedCount},
    {name: 'milestones', count: backup.milestones.filter(({achievedOn}) => achievedOn).length},
    {name: 'photos', count: backup.photos.size},
    {name: 'mixes', count: backup.mixes.length},
  ] as const;

  function replaceMatch(changedMatch: BabyMatch): void {
    onBabyMatchesChange(
      babyMatches.map(match =>
        match.backupBaby === changedMatch.backupBaby ? changedMatch : match,
      ),
    );
  }

  return (
    <>
      <PreviewHeading
        overline={t('transfer.restore.source', {
          date: formatCalendarDate(toCalendarDate(backup.createdAt)),
        })}
        title={formatEntryCount(backup.entries.length)}
        subtitle={formatEntryDateRange(backup.entries)}
      />
      {backup.babies.map(baby => (
        <RestoreBabyCard
          key={baby.id}
          baby={baby}
          match={babyMatches.find(match => match.backupBaby === baby)}
          onMatchChange={replaceMatch}
        />
      ))}
      {plan.omittedSleepCount > 0 && (
        <Notice
          tone="warning"
          title={t('transfer.restore.omittedSleep.title')}
          body={t('transfer.restore.omittedSleep.body')}
        />
      )}
      <SectionTitle title={t('transfer.restore.contents')} />
      <ListCard>
        {counts
          .filter(({name, count}) => count > 0 || name === 'newEntries')
          .map(({name, count}) => (
            <DetailRow
              key={name}
              label={t(`transfer.restore.${name}`)}
              value={t('transfer.count', {count})}
            />
          ))}
      </ListCard>
    </>
  );
}
