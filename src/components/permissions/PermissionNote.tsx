import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { Notice } from '../ui/Notice';

const ICONS = { location: 'location-dot', camera: 'camera' } as const;

/** Explains what a denied permission changes, and where to grant it. */
export function PermissionNote({
  kind,
}: {
  kind: keyof typeof ICONS;
}): ReactNode {
  const { t } = useTranslation('cleaner');
  const { openSystemSettings } = useDevice();
  const message = t(`permission.${kind}.message`);
  return (
    <Notice
      variant="warning"
      icon={ICONS[kind]}
      title={t(`permission.${kind}.title`)}
      message={
        openSystemSettings
          ? message
          : `${message} ${t('permission.browserHint')}`
      }
      action={
        openSystemSettings && {
          label: t('permission.openSettings'),
          onPress: () => void openSystemSettings(),
        }
      }
    />
  );
}
