import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import type {CalendarDate} from '../../../../domain/time/types';
import {useQuickLog} from '../../../../hooks/diary/useQuickLog';
import {entryColors, sizes} from '../../../../theme';
import IconButton from '../../../UI/IconButton';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {entryIcons} from '../EntryIcon';
import {styles} from './styles';

type Props = {
  /** A past date for the add button's entry. The other buttons always log for today. */
  date?: CalendarDate;
};

const QUICK_TYPES = ['sleep', 'feed', 'diaper'] as const;

export default function QuickLogBar({date}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startSleep} = useQuickLog();
  return (
    <View style={styles.bar}>
      {QUICK_TYPES.map(type => {
        const Icon = entryIcons[type];
        return (
          <Touchable
            key={type}
            aria-label={t(`diary.quickLog.actions.${type}`)}
            onPress={() =>
              type === 'sleep' ? startSleep() : navigation.navigate(routes.QUICK_LOG, {type})
            }
            style={styles.action}>
            <Icon size={20} color={entryColors[type]} />
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`diary.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
      <IconButton
        variant="primary"
        size={sizes.control}
        icon={PlusIcon}
        label={t('diary.add.open')}
        onPress={() => navigation.navigate(routes.ADD_ENTRY, {date})}
      />
    </View>
  );
}
