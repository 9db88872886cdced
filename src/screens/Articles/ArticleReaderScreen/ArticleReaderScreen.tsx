import type {ReactElement} from 'react';
import PhoneReader from '../../../components/Features/Articles/PhoneReader';
import TabletReader from '../../../components/Features/Articles/TabletReader';
import type {ScreenProps} from '../../../constants/routes';
import {getArticle} from '../../../domain/articles/articles';
import {useLayout} from '../../../hooks/useLayout';

export default function ArticleReaderScreen({route}: ScreenProps<'ArticleReader'>): ReactElement {
  const {isTwoPane} = useLayout();
  const article = getArticle(route.params.articleId);
  return isTwoPane ? <TabletReader article={article} /> : <PhoneReader article={article} />;
}
