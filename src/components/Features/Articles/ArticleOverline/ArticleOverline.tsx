import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {estimateReadingMinutes} from '../../../../domain/articles/articles';
import type {Article} from '../../../../domain/articles/types';
import Text from '../../../UI/Text';

type Props = {article: Article};

export default function ArticleOverline({article}: Props): ReactElement {
  const {t} = useTranslation();
  const readingTime = t('articles.readingTime', {minutes: estimateReadingMinutes(article)});
  return (
    <Text variant="overline" color="textSecondary">
      {t(`articles.topics.${article.topic}`)} · {readingTime}
    </Text>
  );
}
