import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../src/components/layout/Row';
import type { ChipOption } from '../../src/components/ui/Chip';
import { ChoiceChips } from '../../src/components/ui/ChoiceChips';
import { Logo } from '../../src/components/ui/Logo';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { Text } from '../../src/components/ui/Text';
import { SPACE } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/useColors';
import { changeSwitches, useControls } from '../browser/controlStore';
import type { Switches } from '../controls';
import { MailButton } from './MailButton';

const GPS_OPTIONS: ChipOption<Switches['gps']>[] = [
  { value: 'on', label: 'On', icon: 'location-dot' },
  { value: 'weak', label: 'Weak' },
  { value: 'denied', label: 'Denied' },
];

export function ControlBar(): ReactNode {
  const colors = useColors();
  const { gps, isAirplaneMode, isCrewWorking, mails } = useControls();
  return (
    <Row
      wrap
      role="banner"
      gap="md"
      style={[styles.bar, { borderColor: colors.hairline }]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="caption" headingLevel={1}>
          Demo
        </Text>
      </Row>
      <Row gap="md">
        <Text variant="label">GPS</Text>
        <ChoiceChips
          hideLabel
          label="GPS"
          options={GPS_OPTIONS}
          value={gps}
          onChange={value => changeSwitches({ gps: value })}
        />
      </Row>
      <SwitchRow
        icon="plane"
        label="Airplane mode"
        caption="Cuts the phone off"
        value={isAirplaneMode}
        onChange={value => changeSwitches({ isAirplaneMode: value })}
      />
      <SwitchRow
        icon="broom"
        label="Pretend crew"
        caption="Works today’s jobs"
        value={isCrewWorking}
        onChange={value => changeSwitches({ isCrewWorking: value })}
      />
      {mails && <MailButton mails={mails} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  brand: { flexGrow: 1 },
});
