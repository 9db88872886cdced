import {useNavigation} from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CryCheckResult} from '../../../../domain/cry/cryCheck';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {formatCryHeadline} from '../../../../i18n/formatCry';
import IconButton from '../../../UI/IconButton';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import {REASON_APPEARANCE} from '../reasonAppearance';
import {styles} from './styles';

type Props = {result: CryCheckResult};

export default function ResultHeader({result: {checkedAt, ranking}}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useTimeFormat();
  const headline = formatCryHeadline(ranking.topReason, ranking.scores[ranking.topReason]);
  useAnnouncement(headline, {isQueued: true});
  return (
    <View style={styles.header}>
      <Illustration xml={REASON_APPEARANCE[ranking.topReason].art} size={108} />
      <View style={styles.text}>
        <View style={styles.topRow}>
          <Text variant="overline" color="textSecondary" style={styles.text}>
            {t('cry.result.overline', {time: formatTime(checkedAt)})}
          </Text>
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            onPress={navigation.goBack}
            style={styles.closeButton}
          />
        </View>
        <Text role="heading" variant="title1">
          {headline}
        </Text>
      </View>
    </View>
  );
}
