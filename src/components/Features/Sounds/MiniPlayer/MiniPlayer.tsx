import type {ReactElement} from 'react';

export default function MiniPlayer(): ReactElement | null {
  return null;
}
