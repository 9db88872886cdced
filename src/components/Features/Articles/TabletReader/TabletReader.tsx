import PanelRightCloseIcon from 'lucide-react-native/icons/panel-right-close';
import PanelRightOpenIcon from 'lucide-react-native/icons/panel-right-open';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {Article} from '../../../../domain/articles/types';
import NavigationBar from '../../../Layout/NavigationBar';
import Screen from '../../../Layout/Screen';
import Card from '../../../UI/Card';
import IconButton from '../../../UI/IconButton';
import Text from '../../../UI/Text';
import BabyChip from '../../Babies/BabyChip';
import DayPane from '../../Diary/DayPane';
import ArticleArt from '../ArticleArt';
import ArticleContent from '../ArticleContent';
import {styles} from './styles';

type Props = {article: Article};

/** The reader with the working diary beside it. Hiding the diary keeps the reading position. */
export default function TabletReader({article}: Props): ReactElement {
  const {t} = useTranslation();
  const [isDiaryVisible, setIsDiaryVisible] = useState(true);
  const diaryToggle = (
    <IconButton
      icon={isDiaryVisible ? PanelRightCloseIcon : PanelRightOpenIcon}
      label={t(isDiaryVisible ? 'articles.diary.hide' : 'articles.diary.show')}
      onPress={() => setIsDiaryVisible(!isDiaryVisible)}
    />
  );
  return (
    <Screen isWide isScrollable={false} contentStyle={styles.panes}>
      <View style={styles.reader}>
        <NavigationBar title={t('articles.title')} trailing={!isDiaryVisible && diaryToggle} />
        <ScrollView indicatorStyle="white">
          <ArticleArt article={article} style={styles.art} />
          <ArticleContent article={article} />
        </ScrollView>
      </View>
      {isDiaryVisible && (
        <Card variant="inset" style={styles.diary}>
          <View style={styles.diaryHeader}>
            <Text role="heading" variant="title2" style={styles.diaryTitle}>
              {t('articles.diary.title')}
            </Text>
            <BabyChip isCompact />
            {diaryToggle}
          </View>
          <DayPane />
        </Card>
      )}
    </Screen>
  );
}
