import type { ReactNode } from 'react';
import { useCustomers } from '../../data/customers/useCustomers';
import { useTaskTemplates } from '../../data/customers/useTaskTemplates';
import { useOfficeUpdates } from '../../data/office/useOfficeUpdates';
import { useUsers } from '../../data/workers/useUsers';
import { IrregularityAlert } from '../irregularities/IrregularityAlert';

export function AdminCompanion(): ReactNode {
  useOfficeUpdates();
  // Loaded now, so that they are on the device when it goes offline.
  useCustomers();
  useTaskTemplates();
  useUsers();
  return <IrregularityAlert />;
}
