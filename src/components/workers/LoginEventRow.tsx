import {
  formatPosition,
  toCoordinates,
  type LoginEvent,
} from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { RowFrame } from '../ui/RowFrame';
import { Text } from '../ui/Text';

/** Enough of a device id to tell two phones of the same model apart. */
const DEVICE_SUFFIX_LENGTH = 4;

function formatLocation({ address, lat, lng }: LoginEvent): string | null {
  const position = toCoordinates(lat, lng);
  return address ?? (position && formatPosition(position));
}

export function LoginEventRow({ event }: { event: LoginEvent }): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const { formatTime } = useFormat();
  const isWide = useIsWide();
  const deviceSuffix = event.deviceId
    .slice(-DEVICE_SUFFIX_LENGTH)
    .toUpperCase();
  const device = `${event.deviceName ?? t('log.unknownDevice')} (${deviceSuffix})`;
  const place = formatLocation(event);
  return (
    <RowFrame testID="login-event">
      <Avatar name={event.userName} />
      <View style={styles.cell}>
        <Text variant="label" numberOfLines={2}>
          {event.userName}
        </Text>
        <Text variant="caption">
          {joinParts(
            t(`common:role.${event.role}`),
            t(`log.method.${event.method}`),
          )}
        </Text>
        {!isWide && <Text variant="caption">{joinParts(device, place)}</Text>}
      </View>
      {isWide && (
        <>
          <Row style={styles.cell}>
            <Icon name="display" size={14} color="inkMuted" />
            <Text style={styles.cell}>{device}</Text>
          </Row>
          <Row style={styles.cell}>
            <Icon name="location-dot" size={14} color="inkMuted" />
            <Text color={place ? 'ink' : 'inkMuted'} style={styles.cell}>
              {place ?? t('log.noPosition')}
            </Text>
          </Row>
        </>
      )}
      <Text variant="label" align="right" style={isWide && styles.timeCell}>
        {formatTime(event.at)}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  timeCell: { minWidth: 72 },
});
