import {Component, type ReactNode} from 'react';
import FailureScreen from '../FailureScreen';

type Props = {children: ReactNode};
type State = {hasError: boolean};

export default class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen cause="crash" onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
