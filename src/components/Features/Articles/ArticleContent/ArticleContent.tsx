import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getArticleSources} from '../../../../domain/articles/articles';
import type {Article} from '../../../../domain/articles/types';
import type {GatedFeature} from '../../../../domain/premium/limits';
import {usePremiumGate} from '../../../../hooks/premium/usePremiumGate';
import Button from '../../../UI/Button';
import MarkdownText from '../../../UI/MarkdownText';
import Notice from '../../../UI/Notice';
import Text from '../../../UI/Text';
import SourceList from '../../About/SourceList';
import ArticleActionButton from '../ArticleActionButton';
import ArticleOverline from '../ArticleOverline';
import {styles} from './styles';

type Props = {article: Article};

export default function ArticleContent({article}: Props): ReactElement {
  const {t} = useTranslation();
  const {isLocked, requestAccess} = usePremiumGate();
  // The subscription can expire while the reader is open.
  const feature: GatedFeature = {type: 'article', premium: article.premium};
  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        <ArticleOverline article={article} />
        <Text role="heading" variant="title1">
          {article.title}
        </Text>
      </View>
      {isLocked(feature) ? (
        <>
          <Notice tone="primary" icon={LockIcon} title={t('articles.lockedTitle')} />
          <Button label={t('articles.unlock')} onPress={() => requestAccess(feature)} />
        </>
      ) : (
        <>
          <MarkdownText variant="bodyLarge" markdown={article.body} />
          <ArticleActionButton action={article.action} />
          <Text variant="bodySmall" color="textSecondary">
            {t('articles.disclaimer')}
          </Text>
          <Text role="heading" variant="title3">
            {t('articles.sources')}
          </Text>
          <SourceList sources={getArticleSources(article)} />
        </>
      )}
    </View>
  );
}
