import type { ReactElement } from 'react';
import { Row, RowGroup, Section } from '@/design-system';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { SettingsFrame } from './index';

export function ParentSettingsScreen({ navigation }: ParentScreenProps<'Settings'>): ReactElement {
  return (
    <SettingsFrame>
      <Section title="Family">
        <RowGroup>
          <Row
            icon="devices"
            title="Family devices"
            detail="Share children, lists and the log"
            onPress={() => navigation.navigate('FamilyDevices')}
          />
        </RowGroup>
      </Section>
    </SettingsFrame>
  );
}
