import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import ModalSheet from '../../../components/Modals/ModalSheet';
import Divider from '../../../components/UI/Divider';
import ListRow from '../../../components/UI/ListRow';
import Text from '../../../components/UI/Text';
import {listLicenseNotices} from '../../../domain/about/licenses';
import type {LicenseNotice} from '../../../domain/about/types';

export default function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const notices = useMemo(listLicenseNotices, []);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('about.licenses.title')} />}>
      <FlashList
        data={notices}
        indicatorStyle="white"
        ListHeaderComponent={<Text color="textSecondary">{t('about.licenses.introduction')}</Text>}
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ListRow title={item.name} value={item.license} onPress={() => setOpenNotice(item)} />
        )}
      />
      {openNotice && (
        <ModalSheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onClose={() => setOpenNotice(null)}>
          <Text selectable variant="bodySmall">
            {openNotice.text || t('about.licenses.missingText')}
          </Text>
        </ModalSheet>
      )}
    </Screen>
  );
}
