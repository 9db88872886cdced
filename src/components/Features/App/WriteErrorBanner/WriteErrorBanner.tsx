import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {writeState} from '../../../../redux/thunks/storageThunks';
import InlineLink from '../../../UI/InlineLink';
import Notice from '../../../UI/Notice';
import {styles} from './styles';

/** Shown while the latest background write has failed. */
export default function WriteErrorBanner(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteError = useAppSelector(state => state.app.hasWriteError);
  if (!hasWriteError) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice title={t('app.writeError.title')} body={t('app.writeError.body')}>
        <InlineLink label={t('common.retry')} onPress={() => dispatch(writeState())} />
      </Notice>
    </View>
  );
}
