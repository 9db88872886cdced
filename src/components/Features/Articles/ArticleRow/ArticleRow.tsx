import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {estimateReadingMinutes} from '../../../../domain/articles/articles';
import type {Article} from '../../../../domain/articles/types';
import {colors, sizes} from '../../../../theme';
import ListRow from '../../../UI/ListRow';
import ArticleArt from '../ArticleArt';
import {styles} from './styles';

type Props = {article: Article; isLocked: boolean; onPress: () => void};

export default function ArticleRow({article, isLocked, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {title} = article;
  return (
    <ListRow
      title={title}
      subtitle={t('articles.readingTime', {minutes: estimateReadingMinutes(article)})}
      leading={<ArticleArt article={article} style={styles.thumbnail} />}
      trailing={isLocked ? <LockIcon size={sizes.iconSmall} color={colors.primary} /> : undefined}
      accessibilityLabel={isLocked ? t('articles.lockedLabel', {title}) : title}
      onPress={onPress}
    />
  );
}
