import type {ReactElement} from 'react';
import IdleView from '../../../components/Features/Cry/IdleView';
import NoResultView from '../../../components/Features/Cry/NoResultView';
import ProgressView from '../../../components/Features/Cry/ProgressView';
import {useCryCheck} from '../../../hooks/cry/useCryCheck';

export default function CryScreen(): ReactElement {
  const {status, startCheck, cancelCheck} = useCryCheck();
  switch (status) {
    case 'idle':
    case 'starting':
    case 'cancelled':
      return <IdleView wasCancelled={status === 'cancelled'} onRecord={startCheck} />;
    case 'recording':
    case 'analyzing':
      return <ProgressView status={status} onCancel={cancelCheck} />;
    case 'noCry':
    case 'microphoneDenied':
    case 'failed':
      return <NoResultView status={status} onRecord={startCheck} />;
  }
}
