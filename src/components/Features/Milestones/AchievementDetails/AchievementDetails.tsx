import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Achievement} from '../../../../domain/milestones/types';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import MilestonePhoto from '../MilestonePhoto';

type Props = {achievement: Achievement};

/** The read-only view of a saved milestone that is locked. */
export default function AchievementDetails({
  achievement: {achievedOn, photoUri, note},
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {photoUri ? <MilestonePhoto fileName={photoUri} /> : null}
      <Card variant="inset">
        <Text variant="label" color="primary">
          {t('milestones.reached', {date: formatCalendarDate(achievedOn)})}
        </Text>
        {note ? <Text selectable>{note}</Text> : null}
      </Card>
    </>
  );
}
