import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../../context/ServicesContext';
import {useShowToast} from '../../../../hooks/useShowToast';
import {colors, sizes} from '../../../../theme';
import ListRow from '../../../UI/ListRow';
import Touchable from '../../../UI/Touchable';

type Props = {title: string; subtitle: string; url: string};

export default function ExternalLinkRow({title, subtitle, url}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const showToast = useShowToast();

  function openLink(): void {
    device.openUrl(url).catch(() => showToast({message: t('about.linkError'), tone: 'danger'}));
  }

  return (
    <Touchable role="link" accessibilityHint={t('about.linkHint')} onPress={openLink}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<ExternalLinkIcon size={sizes.iconSmall} color={colors.textSecondary} />}
      />
    </Touchable>
  );
}
