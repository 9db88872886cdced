import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import assistantArt from '../../../../assets/svg/illustration-assistant.svg';
import {hasCorrectedAge} from '../../../../domain/babies/age';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useLayout} from '../../../../hooks/useLayout';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectDiaryContext} from '../../../../redux/selectors/chatSelectors';
import DetailRow from '../../../UI/DetailRow';
import Illustration from '../../../UI/Illustration';
import ListCard from '../../../UI/ListCard';
import Notice from '../../../UI/Notice';
import Text from '../../../UI/Text';
import {styles} from './styles';

type SleepRowProps = {hoursPerDay: (number | null)[]};

function SleepRow({hoursPerDay}: SleepRowProps): ReactElement {
  const {t} = useTranslation();
  const values = hoursPerDay.map(hours => hours ?? t('assistant.disclosure.notLogged')).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={t('assistant.disclosure.sleepLabel', {values})}
      style={styles.sleepRow}>
      <Text variant="bodySmall" color="textSecondary">
        {t('assistant.disclosure.sleep')}
      </Text>
      <View style={styles.days}>
        {hoursPerDay.map((hours, dayIndex) => (
          <View key={dayIndex} style={styles.day}>
            <Text variant="caption" weight="semiBold">
              {hours?.toFixed(1) ?? '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Lists every field of the next assistant request. */
export default function Disclosure(): ReactElement {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const now = useNow();
  const {ageWeeks, summary} = useAppSelector(state => selectDiaryContext(state, now));
  const ageKey = hasCorrectedAge(useActiveBaby()) ? 'correctedAge' : 'age';
  const temperature =
    summary.lastTempC === null
      ? t('assistant.disclosure.notLogged')
      : t('assistant.disclosure.temperatureValue', {celsius: summary.lastTempC});

  return (
    <>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <Text role="heading" variant="title2">
            {t('assistant.disclosure.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('assistant.disclosure.body')}
          </Text>
        </View>
        {!hasLargeText && <Illustration xml={assistantArt} size={148} />}
      </View>
      <ListCard>
        <DetailRow
          label={t('assistant.disclosure.question')}
          value={t('assistant.disclosure.questionValue')}
        />
        <DetailRow
          label={t(`assistant.disclosure.${ageKey}`)}
          value={t('babies.age.weeks', {count: ageWeeks})}
        />
        <SleepRow hoursPerDay={summary.sleepHoursPerDay} />
        <DetailRow label={t('assistant.disclosure.feeds')} value={String(summary.feedCount)} />
        <DetailRow label={t('assistant.disclosure.diapers')} value={String(summary.diaperCount)} />
        <DetailRow label={t('assistant.disclosure.temperature')} value={temperature} />
      </ListCard>
      <Notice
        tone="success"
        icon={EyeOffIcon}
        title={t('assistant.disclosure.neverSentTitle')}
        body={t('assistant.disclosure.neverSentBody')}
      />
    </>
  );
}
