import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../UI/Notice';
import HelpLink from '../../Help/HelpLink';

export default function EmergencyNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice title={t('assistant.emergency.title')} body={t('assistant.emergency.body')}>
      <HelpLink />
    </Notice>
  );
}
