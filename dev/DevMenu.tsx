import { type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  ListRow,
  Pill,
  RowGroup,
  Section,
  SegmentedControl,
  SwitchRow,
  Touchable,
} from '@/components';
import { spacing, useAppTheme } from '@/theme';

import type { PurchaseOutcome } from './FakeBilling';
import type { FakeServer } from './fakeServer';
import { billing, fakeServer } from './standIns';

const SWITCHES = [
  { name: 'isSlow', title: 'Slow' },
  { name: 'isOffline', title: 'Offline' },
  { name: 'isFailing', title: 'Status 500' },
] as const;
const PURCHASE_OUTCOMES: PurchaseOutcome[] = ['succeed', 'cancel', 'fail', 'pending'];

function FakeServerSection({ server }: { server: FakeServer }): ReactElement {
  const [switches, setSwitches] = useState(server.getSwitches);

  return (
    <Section title="Fake server">
      <RowGroup>
        {SWITCHES.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            value={switches[name]}
            onChange={(value) => {
              server.setSwitches({ [name]: value });
              setSwitches(server.getSwitches());
            }}
          />
        ))}
        {[...server.state.signInCodes].map(([email, { code }]) => (
          <ListRow key={email} title={code} subtitle={`Sign-in code for ${email}`} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DevMenu(): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [outcome, setOutcome] = useState<PurchaseOutcome>('succeed');

  function changeOutcome(value: PurchaseOutcome): void {
    billing.setOutcome(value);
    setOutcome(value);
  }

  if (!isOpen) {
    return (
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Pill tone="primary" label="Dev" />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
        <AppText variant="title">Dev menu</AppText>
        {fakeServer && <FakeServerSection server={fakeServer} />}
        <Section title="Fake billing">
          <SegmentedControl
            label="Next purchase"
            value={outcome}
            options={PURCHASE_OUTCOMES.map((value) => ({ value, label: value }))}
            onChange={changeOutcome}
          />
          <RowGroup>
            <ListRow title="Complete the pending purchase" onPress={() => billing.completePendingPurchase()} />
            <ListRow title="Expire the subscription" onPress={() => billing.expireSubscription()} />
          </RowGroup>
        </Section>
        <Button label="Close" onPress={() => setIsOpen(false)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', right: -spacing.sm, top: '42%' },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: 64 },
});
