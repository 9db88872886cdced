import type {ReactElement} from 'react';
import type {EntryType} from '../../../../domain/diary/types';
import {entryColors} from '../../../../theme';
import IconCircle from '../../../UI/IconCircle';
import {entryIcons} from './entryIcons';

type Props = {type: EntryType; size?: number};

export default function EntryIcon({type, size}: Props): ReactElement {
  return <IconCircle icon={entryIcons[type]} color={entryColors[type]} isFilled size={size} />;
}
