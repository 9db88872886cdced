import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import {findFutureEntry} from '../../../../domain/diary/futureEntries';
import {useDiarySnapshot} from '../../../../hooks/diary/useDiarySnapshot';
import InlineLink from '../../../UI/InlineLink';
import Notice from '../../../UI/Notice';

/** The diary cannot move past today, so this is the only way to open an entry on a future date. */
export default function FutureEntryNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {baby, entriesByMonth, now} = useDiarySnapshot();
  const entry = findFutureEntry(entriesByMonth, baby.id, now);
  if (!entry) {
    return null;
  }
  return (
    <Notice tone="warning" title={t('diary.future.title')} body={t('diary.future.body')}>
      <InlineLink
        label={t('diary.future.edit')}
        onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: entry.id})}
      />
    </Notice>
  );
}
