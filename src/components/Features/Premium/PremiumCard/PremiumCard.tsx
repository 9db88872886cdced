import type {ReactElement} from 'react';

export default function PremiumCard(): ReactElement | null {
  return null;
}
