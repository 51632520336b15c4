import type { ReactElement } from 'react';
import { childLabelSchema } from '@contract/children';
import { LineSheet } from './LineSheet';

interface Props {
  /** Given, the child is being renamed. */
  initial?: string;
  onSave: (label: string) => unknown;
  onClose: () => void;
}

export function ChildLabelSheet(props: Props): ReactElement {
  return (
    <LineSheet
      title={props.initial ? 'Rename' : 'Add child'}
      label="Label"
      hint="The family will see this label. Use initials or a nickname, not a full name."
      autoCapitalize="words"
      schema={childLabelSchema}
      {...props}
    />
  );
}
