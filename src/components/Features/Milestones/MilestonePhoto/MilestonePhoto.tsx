import ImageOffIcon from 'lucide-react-native/icons/image-off';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import {colors} from '../../../../theme';
import IconCaption from '../../../UI/IconCaption';
import {styles} from './styles';

type Props = {
  fileName: string;
  /** Buttons in the lower corner. */
  children?: ReactNode;
};

export default function MilestonePhoto({fileName, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {photos} = useServices();
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null);
  return (
    <View style={styles.frame}>
      {fileName === unreadableFileName ? (
        <IconCaption
          icon={ImageOffIcon}
          iconColor={colors.textSecondary}
          text={t('milestones.photo.missing')}
        />
      ) : (
        <Image
          accessible
          accessibilityLabel={t('milestones.photo.label')}
          accessibilityIgnoresInvertColors
          source={{uri: photos.getPhotoUri(fileName)}}
          onError={() => setUnreadableFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}
