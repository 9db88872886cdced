import {type ReactElement, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Article} from '../../../../domain/articles/types';
import {sizes, spacing} from '../../../../theme';
import GradientBackground from '../../../Layout/GradientBackground';
import NavigationBar from '../../../Layout/NavigationBar';
import ArticleArt from '../ArticleArt';
import ArticleContent from '../ArticleContent';
import {styles} from './styles';

type Props = {article: Article};

const ART_HEIGHT = 208;
const OPAQUE_BAR_SCROLL_OFFSET = ART_HEIGHT - sizes.touchTarget - spacing.md;

/** The art extends under the status bar. The bar turns opaque before any text reaches it. */
export default function PhoneReader({article}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const topInset = Math.max(insets.top, spacing.sm);
  return (
    <View style={styles.fill}>
      <GradientBackground />
      <View
        style={[styles.bar, isBarOpaque && styles.opaqueBar, {paddingTop: topInset + spacing.xs}]}>
        <NavigationBar title={isBarOpaque ? article.title : undefined} />
      </View>
      <ScrollView
        indicatorStyle="white"
        scrollEventThrottle={16}
        onScroll={event =>
          setIsBarOpaque(event.nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)
        }
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <ArticleArt
          article={article}
          style={[styles.art, {height: topInset + ART_HEIGHT, paddingTop: topInset}]}
        />
        <View style={styles.content}>
          <ArticleContent article={article} />
        </View>
      </ScrollView>
    </View>
  );
}
