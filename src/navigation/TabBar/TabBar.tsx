import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MoonIcon from 'lucide-react-native/icons/moon';
import MusicIcon from 'lucide-react-native/icons/music';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import {type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import WriteErrorBanner from '../../components/Features/App/WriteErrorBanner';
import MiniPlayer from '../../components/Features/Sounds/MiniPlayer';
import type {IconComponent} from '../../components/UI/icons';
import Text from '../../components/UI/Text';
import Touchable from '../../components/UI/Touchable';
import {routes, type TabParamList} from '../../constants/routes';
import {ToastPositionContext} from '../../context/ToastPositionContext';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsCryCheckRunning} from '../../redux/selectors/crySelectors';
import {colors, sizes, spacing} from '../../theme';
import SleepDimmer from './SleepDimmer';
import {styles} from './styles';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Cry: AudioLinesIcon,
  Diary: NotebookTextIcon,
  Sleep: MoonIcon,
  Sounds: MusicIcon,
  More: LayoutGridIcon,
};

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const {isTwoPane} = useLayout();
  const isCryCheckRunning = useAppSelector(selectIsCryCheckRunning);
  const {setAccessoryHeight} = useContext(ToastPositionContext);

  function selectTab({key, name}: {key: string; name: string}): void {
    // The event lets a nested stack return to its first screen.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  if (isCryCheckRunning) {
    return null;
  }

  return (
    <View style={styles.container}>
      {state.routes[state.index].name === routes.SLEEP && <SleepDimmer />}
      <View
        style={styles.accessories}
        onLayout={event => setAccessoryHeight(event.nativeEvent.layout.height)}>
        <WriteErrorBanner />
        <MiniPlayer />
      </View>
      <View
        role="tablist"
        style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const Icon = TAB_ICONS[name];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={isTwoPane ? [styles.wideTab, isSelected && styles.selected] : styles.tab}>
              <View style={!isTwoPane && [styles.iconPill, isSelected && styles.selected]}>
                <Icon size={sizes.icon} color={colors[color]} />
              </View>
              <Text
                variant={isTwoPane ? 'label' : 'caption'}
                weight="semiBold"
                color={color}
                maxFontSizeMultiplier={1.3}>
                {t(`app.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
