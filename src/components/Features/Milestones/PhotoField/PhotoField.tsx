import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import type {PhotoPicker} from '../../../../hooks/milestones/usePhotoPicker';
import {colors} from '../../../../theme';
import Field from '../../../UI/Field';
import IconButton from '../../../UI/IconButton';
import InlineLink from '../../../UI/InlineLink';
import Spinner from '../../../UI/Spinner';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import MilestonePhoto from '../MilestonePhoto';
import {styles} from './styles';

type Props = {fileName: string | null; picker: PhotoPicker; onRemove: () => void};

const SOURCES = [
  {source: 'library', Icon: ImageIcon, addKey: 'choose', replaceKey: 'replace'},
  {source: 'camera', Icon: CameraIcon, addKey: 'take', replaceKey: 'retake'},
] as const;

export default function PhotoField({fileName, picker, onRemove}: Props): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();

  function renderContent(): ReactElement {
    if (picker.isPicking) {
      return (
        <View style={styles.emptyFrame}>
          <Spinner />
        </View>
      );
    }
    if (fileName) {
      return (
        <MilestonePhoto fileName={fileName}>
          {SOURCES.map(({source, Icon, replaceKey}) => (
            <IconButton
              key={source}
              variant="plain"
              icon={Icon}
              label={t(`milestones.photo.${replaceKey}`)}
              onPress={() => picker.pickPhoto(source)}
            />
          ))}
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t('milestones.photo.remove')}
            onPress={onRemove}
          />
        </MilestonePhoto>
      );
    }
    return (
      <View style={styles.emptyFrame}>
        <View style={styles.sources}>
          {SOURCES.map(({source, Icon, addKey}) => (
            <Touchable key={source} onPress={() => picker.pickPhoto(source)} style={styles.source}>
              <Icon size={26} color={colors.primary} />
              <Text variant="label" align="center">
                {t(`milestones.photo.${addKey}`)}
              </Text>
            </Touchable>
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('milestones.photo.privacy')}
        </Text>
      </View>
    );
  }

  return (
    <>
      <Field
        isLabelHidden
        label={t('milestones.photo.label')}
        error={picker.error && t(`milestones.photo.${picker.error}`)}>
        {renderContent()}
      </Field>
      {picker.error === 'permissionDenied' && (
        <InlineLink label={t('common.openSettings')} onPress={permissions.openSettings} />
      )}
    </>
  );
}
