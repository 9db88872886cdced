import BabyIcon from 'lucide-react-native/icons/baby';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import diaryArt from '../../../../assets/svg/illustration-empty-diary.svg';
import clockArt from '../../../../assets/svg/illustration-wake-time.svg';
import {toCalendarDate} from '../../../../domain/time/calendarDate';
import type {ImportAnswers, ImportQuestion} from '../../../../domain/transfer/import/types';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';
import IconCircle from '../../../UI/IconCircle';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';

type Props = {question: ImportQuestion; onAnswer: (answer: ImportAnswers) => void};

// A file with shifted columns can have a different name in every row.
const MAX_NAME_COUNT = 20;

export default function ImportQuestionView({question, onAnswer}: Props): ReactElement {
  const {t} = useTranslation();
  const baby = useActiveBaby();
  const title = t(`transfer.import.${question.kind}.title`);
  useAnnouncement(title);

  if (question.kind === 'dateOrder') {
    return (
      <EmptyState
        illustration={clockArt}
        title={title}
        body={t('transfer.import.dateOrder.body', {time: question.timeText})}>
        <ListCard>
          {question.readings.map(({dateOrder, timeMs}) => (
            <ListRow
              key={dateOrder}
              leading={<IconCircle icon={CalendarIcon} />}
              title={formatCalendarDate(toCalendarDate(timeMs))}
              subtitle={t(`transfer.import.dateOrder.${dateOrder}`)}
              onPress={() => onAnswer({dateOrder})}
            />
          ))}
        </ListCard>
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={diaryArt}
      title={title}
      body={t('transfer.import.babyName.body', getBabyTextOptions(baby))}>
      <ListCard>
        {question.babyNames.slice(0, MAX_NAME_COUNT).map(babyName => (
          <ListRow
            key={babyName}
            leading={<IconCircle icon={BabyIcon} />}
            title={babyName}
            onPress={() => onAnswer({babyName})}
          />
        ))}
      </ListCard>
      <Button
        variant="text"
        label={t('transfer.import.babyName.all')}
        onPress={() => onAnswer({babyName: null})}
      />
    </EmptyState>
  );
}
