import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  /** With formik: `form.dirty && !form.isSubmitting`. */
  hasChanges: boolean;
}

/** Asks before the screen is left with unsaved changes. */
export function DiscardGuard({ hasChanges }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  const { guardUnload } = useDevice();
  useEffect(
    () => (hasChanges ? guardUnload?.() : undefined),
    [hasChanges, guardUnload],
  );
  return (
    blockedAction && (
      <ConfirmDialog
        destructive
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('discard.keep')}
        confirmLabel={t('actions.discard')}
        onClose={() => setBlockedAction(undefined)}
        onConfirm={() => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
