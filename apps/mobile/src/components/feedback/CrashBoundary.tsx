import { Component, type ReactNode } from 'react';
import { i18n } from '../../core/i18n/i18n';
import { reportError } from '../../core/monitoring/reporter';
import { forgetAnswers } from '../../core/store/saved-store';
import { Button } from '../kit/Button';
import { Screen } from '../layout/Screen';
import { BankContactRows } from '../update-gate/BankContactRows';
import { EmptyState } from './EmptyState';

/** Catches what a screen throws while drawing. The way back mounts the app afresh, through the gate and the lock. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  private restart = () => {
    // One of them may be what the screen could not draw.
    void forgetAnswers().then(() => this.setState({ crashed: false }));
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen centered>
        <EmptyState
          wholeScreen
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('crash.title')}
          body={i18n.t('crash.body')}
        />
        <Button label={i18n.t('crash.restart')} onPress={this.restart} />
        <BankContactRows />
      </Screen>
    );
  }
}
