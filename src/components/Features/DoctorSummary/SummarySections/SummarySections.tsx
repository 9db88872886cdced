import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SummaryDocument} from '../../../../i18n/formatDoctorSummary';
import Card from '../../../UI/Card';
import DetailRow from '../../../UI/DetailRow';
import IconCircle from '../../../UI/IconCircle';
import ListCard from '../../../UI/ListCard';
import SectionTitle from '../../../UI/SectionTitle';
import Text from '../../../UI/Text';
import {styles} from './styles';

export default function SummarySections({
  heading,
  details,
  sections,
  method,
}: SummaryDocument): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card variant="highlight" style={styles.identity}>
        <IconCircle icon={StethoscopeIcon} isFilled size={48} />
        <View style={styles.text}>
          <Text role="heading" variant="title2">
            {heading}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {details.join('\n')}
          </Text>
        </View>
      </Card>
      {sections.map(({title, rows}) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <ListCard>
            {rows.map((row, index) => (
              <DetailRow key={index} {...row} />
            ))}
            {rows.length === 0 && <DetailRow label={t('doctorSummary.notLogged')} value="" />}
          </ListCard>
        </Fragment>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {method}
      </Text>
    </>
  );
}
