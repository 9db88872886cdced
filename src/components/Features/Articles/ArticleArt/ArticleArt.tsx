import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {Article} from '../../../../domain/articles/types';
import Illustration from '../../../UI/Illustration';
import {BACKDROPS_BY_TOPIC, SUBJECTS_BY_ARTICLE_ID} from './artwork';
import {styles} from './styles';

type Props = {
  article: Article;
  /** Sets the size and corners. Padding insets the subject, not the backdrop. */
  style: StyleProp<ViewStyle>;
};

/** An article's subject over the backdrop of its topic. */
export default function ArticleArt({article, style}: Props): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Illustration
        xml={BACKDROPS_BY_TOPIC[article.topic]}
        fit="cover"
        style={StyleSheet.absoluteFill}
      />
      <Illustration xml={SUBJECTS_BY_ARTICLE_ID[article.id]} style={styles.subject} />
    </View>
  );
}
