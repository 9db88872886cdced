import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ArticleRow from '../../../components/Features/Articles/ArticleRow';
import FeaturedArticleCard from '../../../components/Features/Articles/FeaturedArticleCard';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import ChipGroup from '../../../components/UI/ChipGroup';
import Text from '../../../components/UI/Text';
import {routes} from '../../../constants/routes';
import {ARTICLES, FEATURED_ARTICLE_ID, getArticle} from '../../../domain/articles/articles';
import {type Article, ARTICLE_TOPICS, type ArticleTopic} from '../../../domain/articles/types';
import {usePremiumGate} from '../../../hooks/premium/usePremiumGate';
import {styles} from './styles';

const FILTERS = ['all', ...ARTICLE_TOPICS] as const;

export default function ArticlesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked, requestAccess} = usePremiumGate();
  const [filter, setFilter] = useState<ArticleTopic | 'all'>('all');
  const topics = filter === 'all' ? ARTICLE_TOPICS : [filter];
  const featuredArticle = filter === 'all' ? getArticle(FEATURED_ARTICLE_ID) : null;
  const listedArticles = ARTICLES.filter(article => article !== featuredArticle);

  function openArticle({id, premium}: Article): void {
    if (requestAccess({type: 'article', premium})) {
      navigation.navigate(routes.ARTICLE_READER, {articleId: id});
    }
  }

  return (
    <Screen header={<NavigationBar title={t('articles.title')} />}>
      <ChipGroup
        label={t('articles.filter')}
        options={FILTERS.map(value => ({value, label: t(`articles.topics.${value}`)}))}
        value={filter}
        onChange={setFilter}
      />
      {featuredArticle && (
        <FeaturedArticleCard
          article={featuredArticle}
          onPress={() => openArticle(featuredArticle)}
        />
      )}
      {topics.map(topic => (
        <View key={topic}>
          <Text role="heading" variant="title3" style={styles.topic}>
            {t(`articles.topics.${topic}`)}
          </Text>
          {listedArticles
            .filter(article => article.topic === topic)
            .map(article => (
              <ArticleRow
                key={article.id}
                article={article}
                isLocked={isLocked({type: 'article', premium: article.premium})}
                onPress={() => openArticle(article)}
              />
            ))}
        </View>
      ))}
    </Screen>
  );
}
