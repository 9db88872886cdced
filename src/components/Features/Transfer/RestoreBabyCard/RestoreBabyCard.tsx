import BabyIcon from 'lucide-react-native/icons/baby';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BabyProfile} from '../../../../domain/babies/types';
import type {BabyMatch} from '../../../../domain/transfer/backup/matchBabies';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import IconCircle from '../../../UI/IconCircle';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import SwitchRow from '../../../UI/SwitchRow';

type Props = {
  baby: BabyProfile;
  /** A profile on the phone that may describe the same baby. */
  match: BabyMatch | undefined;
  onMatchChange: (match: BabyMatch) => void;
};

export default function RestoreBabyCard({baby, match, onMatchChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon={BabyIcon} />}
        title={getBabyTextOptions(baby).capitalizedName}
        subtitle={t('transfer.restore.born', {date: formatCalendarDate(baby.birthDate)})}
      />
      {match && (
        <SwitchRow
          title={t('transfer.restore.sameBaby', {name: getBabyTextOptions(match.localBaby).name})}
          subtitle={t(match.isSameBaby ? 'transfer.restore.merged' : 'transfer.restore.separate')}
          value={match.isSameBaby}
          onChange={isSameBaby => onMatchChange({...match, isSameBaby})}
        />
      )}
    </ListCard>
  );
}
