import {useNavigation} from '@react-navigation/native';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CodeIcon from 'lucide-react-native/icons/code';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import HeartIcon from 'lucide-react-native/icons/heart';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../../package.json';
import appIconArt from '../../../assets/svg/app-icon.svg';
import HelpLink from '../../../components/Features/Help/HelpLink';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Card from '../../../components/UI/Card';
import type {IconComponent} from '../../../components/UI/icons';
import Illustration from '../../../components/UI/Illustration';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import Text from '../../../components/UI/Text';
import {type DocumentId, routes} from '../../../constants/routes';
import {colors, sizes} from '../../../theme';
import {styles} from './styles';

const DOCUMENT_ROWS: {documentId: DocumentId; icon: IconComponent}[] = [
  {documentId: 'cryCheck', icon: AudioLinesIcon},
  {documentId: 'sources', icon: BookOpenIcon},
  {documentId: 'privacyPolicy', icon: ShieldCheckIcon},
  {documentId: 'terms', icon: FileTextIcon},
  {documentId: 'credits', icon: HeartIcon},
];

export default function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar title={t('about.title')} />}>
      <View style={styles.identity}>
        <Illustration xml={appIconArt} size={80} style={styles.appIcon} />
        <Text variant="title1">{t('common.appName')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('about.version', {version})}
        </Text>
      </View>
      <Card>
        <View style={styles.disclaimerHeader}>
          <StethoscopeIcon size={sizes.icon} color={colors.primary} />
          <Text role="heading" variant="title3" style={styles.disclaimerTitle}>
            {t('onboarding.disclaimer.title')}
          </Text>
        </View>
        <Text color="textSecondary">{t('about.disclaimer')}</Text>
        <HelpLink />
      </Card>
      <ListCard>
        {DOCUMENT_ROWS.map(({documentId, icon}) => (
          <ListRow
            key={documentId}
            icon={icon}
            title={t(`about.documents.${documentId}`)}
            onPress={() => navigation.navigate(routes.DOCUMENT, {documentId})}
          />
        ))}
        <ListRow
          icon={CodeIcon}
          title={t('about.licenses.title')}
          onPress={() => navigation.navigate(routes.LICENSES)}
        />
      </ListCard>
    </Screen>
  );
}
