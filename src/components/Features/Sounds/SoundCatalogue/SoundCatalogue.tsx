import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {filterSounds, SOUND_FILTERS, type SoundFilter} from '../../../../domain/sounds/catalogue';
import ChipGroup from '../../../UI/ChipGroup';
import SoundTile from '../SoundTile';
import {styles} from './styles';

const LANDSCAPE_TABLET_MIN_WIDTH = 1000;
const LARGE_FONT_SCALE = 1.2;

export default function SoundCatalogue(): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const [filter, setFilter] = useState<SoundFilter>('all');
  const maxColumnCount = width >= LANDSCAPE_TABLET_MIN_WIDTH ? 4 : 3;
  const columnCount = fontScale >= LARGE_FONT_SCALE ? maxColumnCount - 1 : maxColumnCount;

  return (
    <View style={styles.catalogue}>
      <ChipGroup
        label={t('sounds.filterLabel')}
        options={SOUND_FILTERS.map(value => ({value, label: t(`sounds.filters.${value}`)}))}
        value={filter}
        onChange={setFilter}
      />
      {/* FlatList cannot change numColumns while mounted, and a new filter starts at the top. */}
      <FlatList
        key={`${filter}-${columnCount}`}
        data={filterSounds(filter)}
        numColumns={columnCount}
        initialNumToRender={5}
        indicatorStyle="white"
        renderItem={({item}) => (
          <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            <SoundTile sound={item} />
          </View>
        )}
        style={styles.grid}
      />
    </View>
  );
}
