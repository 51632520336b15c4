import { reloadAppAsync } from 'expo';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button, messageOf, ScreenFrame } from '@/design-system';

export function CouldNotOpen({ error }: { error: unknown }): ReactElement {
  return (
    <ScreenFrame
      root
      title="Something went wrong"
      intro={`What you have saved is still there. ${messageOf(error)}`}
      footer={<Button label="Open again" onPress={() => reloadAppAsync()} />}
    />
  );
}

/** Stands in for a blank screen when drawing fails, or a part of the web app cannot be fetched. */
export class Rescue extends Component<{ children: ReactNode }, { error?: unknown }> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  render(): ReactNode {
    return this.state.error ? <CouldNotOpen error={this.state.error} /> : this.props.children;
  }
}
