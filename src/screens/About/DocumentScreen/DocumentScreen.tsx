import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import markdownBlocksByDocument from '../../../assets/content/documents.json';
import CorpusCreditList from '../../../components/Features/About/CorpusCreditList';
import SourceList from '../../../components/Features/About/SourceList';
import HelpLink from '../../../components/Features/Help/HelpLink';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import MarkdownText from '../../../components/UI/MarkdownText';
import type {ScreenProps} from '../../../constants/routes';
import {SOURCES} from '../../../domain/about/sources';

export default function DocumentScreen({route}: ScreenProps<'Document'>): ReactElement {
  const {t} = useTranslation();
  const {documentId} = route.params;
  return (
    <Screen header={<NavigationBar title={t(`about.documents.${documentId}`)} />}>
      <MarkdownText markdown={markdownBlocksByDocument[documentId].join('\n\n')} />
      {documentId === 'cryCheck' && <HelpLink />}
      {documentId === 'sources' && <SourceList sources={SOURCES} />}
      {documentId === 'credits' && <CorpusCreditList />}
    </Screen>
  );
}
