import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CryCheckResult} from '../../../../domain/cry/cryCheck';
import {useLayout} from '../../../../hooks/useLayout';
import {colors} from '../../../../theme';
import Card from '../../../UI/Card';
import Divider from '../../../UI/Divider';
import Text from '../../../UI/Text';
import MissingEvidencePrompt from '../MissingEvidencePrompt';
import NeedEvidenceRow from '../NeedEvidenceRow';
import {styles} from './styles';

type Props = {result: CryCheckResult};

const SOUND_FEATURES = ['loudness', 'pitch', 'rhythm', 'pauses'] as const;
const MAX_NEED_ROW_COUNT = 2;

/** Shows only evidence that the ranking used. */
export default function EvidenceCard({result}: Props): ReactElement {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const {topReason, secondReason} = result.ranking;
  const {sound, needs, feedback, isColicPeak} = result.ranking.evidence;
  const isColicNamed = topReason === 'colic' || secondReason === 'colic';
  return (
    <Card>
      <Text role="heading" variant="title3">
        {t('cry.evidence.title')}
      </Text>
      <View style={styles.sourceRow}>
        <AudioLinesIcon size={16} color={colors.primary} />
        <Text variant="overline" color="textSecondary">
          {t('cry.evidence.sound')}
        </Text>
      </View>
      <View style={styles.features}>
        {SOUND_FEATURES.map(feature => {
          const descriptor = sound[feature];
          return (
            descriptor && (
              <View key={feature} accessible style={hasLargeText && styles.halfWidth}>
                <Text variant="caption" color="textSecondary">
                  {t(`cry.evidence.features.${feature}`)}
                </Text>
                <Text variant="label">{t(`cry.evidence.descriptors.${descriptor}`)}</Text>
              </View>
            )
          );
        })}
      </View>
      <Divider />
      <View style={styles.sourceRow}>
        <NotebookTextIcon size={16} color={colors.primary} />
        <Text variant="overline" color="textSecondary">
          {t('cry.evidence.diary')}
        </Text>
      </View>
      {needs.length === 0 && <Text variant="bodySmall">{t('cry.evidence.noDiary')}</Text>}
      {needs.slice(0, MAX_NEED_ROW_COUNT).map(evidence => (
        <NeedEvidenceRow key={evidence.need} evidence={evidence} />
      ))}
      {feedback && (
        <Text variant="bodySmall">
          {t('cry.evidence.feedback', {
            answer: t(`cry.helped.${feedback.reason}`),
            helpedCount: feedback.helpedCount,
            count: feedback.answerCount,
          })}
        </Text>
      )}
      {isColicPeak && isColicNamed && (
        <Text variant="bodySmall">{t('cry.evidence.colicPeak')}</Text>
      )}
      <MissingEvidencePrompt result={result} />
    </Card>
  );
}
