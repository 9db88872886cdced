import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LoaderCircleIcon from 'lucide-react-native/icons/loader-circle';
import MicIcon from 'lucide-react-native/icons/mic';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useLayout} from '../../../../hooks/useLayout';
import {colors, entryColors} from '../../../../theme';
import Screen from '../../../Layout/Screen';
import ScreenHeader from '../../../Layout/ScreenHeader';
import Badge from '../../../UI/Badge';
import Button from '../../../UI/Button';
import IconCaption from '../../../UI/IconCaption';
import AnalysisIndicator from '../AnalysisIndicator';
import CountdownRing from '../CountdownRing';
import DisclaimerFooter from '../DisclaimerFooter';
import LevelMeter from '../LevelMeter';
import RecordLayout from '../RecordLayout';
import {styles} from './styles';

type Props = {status: 'recording' | 'analyzing'; onCancel: () => void};

const MIN_RING_SIZE = 152;
const RING_SIZE_FRACTION = 0.69;

export default function ProgressView({status, onCancel}: Props): ReactElement {
  const {t} = useTranslation();
  const {isLandscapeTablet, hasLargeText} = useLayout();
  const isRecording = status === 'recording';
  const title = t(`cry.${status}.title`);
  useAnnouncement(title);

  const badge = (
    <Badge
      label={t(`cry.${status}.microphone`)}
      icon={isRecording ? MicIcon : MicOffIcon}
      iconColor={isRecording ? entryColors.temperature : undefined}
    />
  );
  const privacyNote = <IconCaption icon={ShieldCheckIcon} text={t('cry.privacy')} />;
  const footer = (
    <>
      {!hasLargeText && privacyNote}
      <Button variant="secondary" isCompact label={t('common.cancel')} onPress={onCancel} />
      <DisclaimerFooter hasHelpLink={false} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('cry.title')} trailing={badge} />}
      footer={footer}
      isWide={isLandscapeTablet}
      isTabBarHidden>
      <RecordLayout
        title={title}
        body={t(`cry.${status}.body`)}
        renderControl={size =>
          isRecording ? (
            <CountdownRing size={Math.max(MIN_RING_SIZE, RING_SIZE_FRACTION * size)} />
          ) : (
            <AnalysisIndicator size={size} />
          )
        }>
        {isRecording ? (
          <LevelMeter />
        ) : (
          <View style={styles.steps}>
            <IconCaption icon={CircleCheckIcon} text={t('cry.analyzing.recorded')} />
            <IconCaption
              icon={LoaderCircleIcon}
              iconColor={colors.primary}
              text={t('cry.analyzing.searching')}
            />
          </View>
        )}
      </RecordLayout>
      {hasLargeText && privacyNote}
    </Screen>
  );
}
