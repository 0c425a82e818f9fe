import { Component, type PropsWithChildren } from 'react';

import { messageOf } from '../../base/refusal';
import { RecoveryScreen } from './RecoveryScreen';

interface Crash {
  readonly cause: string | null;
}

/** Shows the recovery screen in place of a screen that throws. React offers this only to classes. */
export class CrashBoundary extends Component<PropsWithChildren, Crash> {
  override state: Crash = { cause: null };

  static getDerivedStateFromError(error: unknown): Crash {
    return { cause: messageOf(error) };
  }

  override render() {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return <RecoveryScreen cause={cause} onRestart={() => this.setState({ cause: null })} />;
  }
}
