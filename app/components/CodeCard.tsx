import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { writeQrPayload, type CodePurpose } from '@contract/codes';
import { Card, corner, gap, schemes, Text } from '@/design-system';

const { ground, text } = schemes.light;

/** A code to scan or type. The QR code is dark on light in every appearance, as scanners expect. */
export function CodeCard({ purpose, code, note }: { purpose: CodePurpose; code: string; note: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text kind="title" selectable testID="code" style={styles.code}>
        {code}
      </Text>
      <View accessible role="img" aria-label="QR code" style={styles.quietZone}>
        <QRCode value={writeQrPayload(purpose, code)} size={184} color={text.main} backgroundColor={ground.card} />
      </View>
      <Text kind="small" tone="quiet" centred>
        {note}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  quietZone: { padding: gap.xl, borderRadius: corner.field, backgroundColor: ground.card },
  code: { letterSpacing: gap.xs },
});
