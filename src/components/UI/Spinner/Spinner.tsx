import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {colors} from '../../../theme';
import {styles} from './styles';

/** A loading indicator, centred in the free height of its parent. */
export default function Spinner(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}
