import type {ReactElement} from 'react';
import {View} from 'react-native';
import headerArt from '../../../../assets/svg/article-header-sleep.svg';
import type {Article} from '../../../../domain/articles/types';
import Card from '../../../UI/Card';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import ArticleOverline from '../ArticleOverline';
import {styles} from './styles';

type Props = {article: Article; onPress: () => void};

export default function FeaturedArticleCard({article, onPress}: Props): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Illustration xml={headerArt} fit="cover" style={styles.art} />
        <View style={styles.text}>
          <ArticleOverline article={article} />
          <Text variant="title2">{article.title}</Text>
        </View>
      </Card>
    </Touchable>
  );
}
