import type {ComponentType, ReactElement} from 'react';
import {parse, SvgAst} from 'react-native-svg';
import bottleXml from '../../assets/svg/icon-bottle.svg';
import dirtyDiaperXml from '../../assets/svg/icon-diaper-dirty.svg';
import diaperXml from '../../assets/svg/icon-diaper.svg';
import {sizes} from '../../theme';

type IconProps = {size?: number; color?: string; fill?: string};

/** A lucide icon, or one of the additions below. */
export type IconComponent = ComponentType<IconProps>;

function createIcon(xml: string): IconComponent {
  const ast = parse(xml);
  return function Icon({size = sizes.icon, color}: IconProps): ReactElement {
    return <SvgAst ast={ast} override={{width: size, height: size, color}} />;
  };
}

export const BottleIcon = createIcon(bottleXml);
export const DiaperIcon = createIcon(diaperXml);
export const DirtyDiaperIcon = createIcon(dirtyDiaperXml);
