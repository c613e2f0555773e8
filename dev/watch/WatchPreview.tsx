// The real Wear OS app in a round frame, above the controls of the simulated link.

import { colors } from '@ringbook/phone/theme/tokens';
import { App as WearApp } from '@ringbook/wear/App';
import type { HapticCue } from '@ringbook/wear/domain/hapticCue';
import type { WearServices } from '@ringbook/wear/services/wearServices';
import { BASE_DIAMETER } from '@ringbook/wear/theme/tokens';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Button, StyleSheet, Switch, Text, View } from 'react-native';
import type { WatchSimulator } from './watchSimulator';

const LARGE_DIAMETER = 227;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function WatchPreview({ simulator }: { simulator: WatchSimulator }): ReactElement {
  const { isInRange, deliversTwice, lastRun } = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const [isSmall, setIsSmall] = useState(false);
  const [lastHaptic, setLastHaptic] = useState<HapticCue | null>(null);
  const [isScreenKeptOn, setIsScreenKeptOn] = useState(false);
  const [services] = useState<WearServices>({
    link: simulator.wearLink,
    playHaptic: setLastHaptic,
    keepScreenOn() {
      setIsScreenKeptOn(true);
      return () => setIsScreenKeptOn(false);
    },
    createRunId: () => crypto.randomUUID(),
  });
  const diameter = isSmall ? BASE_DIAMETER : LARGE_DIAMETER;

  return (
    <View style={styles.preview}>
      <View style={styles.bezel}>
        <View testID="watch" style={[styles.screen, { width: diameter, height: diameter }]}>
          <WearApp services={services} />
        </View>
      </View>
      <Text style={styles.readout}>
        Haptic: {lastHaptic ?? 'none'} · Screen: {isScreenKeptOn ? 'kept on' : 'may sleep'}
      </Text>
      <View style={styles.controls}>
        <SwitchRow label="Watch in range" value={isInRange} onChange={simulator.setInRange} />
        <SwitchRow label="Deliver twice" value={deliversTwice} onChange={simulator.setDeliversTwice} />
        <SwitchRow label={`${BASE_DIAMETER}-point screen`} value={isSmall} onChange={setIsSmall} />
        <Button
          title="Resend the last run"
          color={colors.accent}
          disabled={!lastRun}
          onPress={simulator.resendLastRun}
        />
        <Button
          title="Send a malformed message"
          color={colors.accent}
          onPress={simulator.sendMalformedMessage}
        />
      </View>
    </View>
  );
}

function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.switchRow}>
      <Text>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: 300, gap: 12 },
  bezel: {
    alignSelf: 'center',
    padding: 6,
    borderWidth: 8,
    borderRadius: 999,
    borderColor: '#57534E',
    backgroundColor: 'black',
  },
  screen: { borderRadius: 999, overflow: 'hidden' },
  readout: { textAlign: 'center', fontSize: 12, color: colors.text },
  controls: { gap: 12, padding: 16, borderRadius: 16, backgroundColor: colors.card },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
