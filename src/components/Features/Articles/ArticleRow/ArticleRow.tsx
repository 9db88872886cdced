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
  const readingTime = t('articles.readingTime', {minutes: estimateReadingMinutes(article)});
  return (
    <ListRow
      title={title}
      subtitle={readingTime}
      leading={<ArticleArt article={article} style={styles.thumbnail} />}
      trailing={isLocked ? <LockIcon size={sizes.iconSmall} color={colors.primary} /> : undefined}
      accessibilityLabel={isLocked ? t('articles.lockedLabel', {title, readingTime}) : undefined}
      onPress={onPress}
    />
  );
}
