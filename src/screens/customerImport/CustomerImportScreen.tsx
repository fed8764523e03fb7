import type { ImportMapping } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import {
  useImportColumns,
  useImportCommit,
  useImportPreview,
} from '../../data/customers/useCustomerImport';
import { useDevice } from '../../device/DeviceContext';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SavingStep } from './SavingStep';

export function CustomerImportScreen(): ReactNode {
  const device = useDevice();
  const columns = useImportColumns();
  const preview = useImportPreview();
  const commit = useImportCommit();
  const [editedMapping, setEditedMapping] = useState<ImportMapping>();

  function restartImport(): void {
    setEditedMapping(undefined);
    columns.reset();
    preview.reset();
    commit.reset();
  }

  if (!columns.isSuccess) {
    return (
      <FileStep
        isReading={columns.isPending}
        error={columns.error}
        onPick={columns.mutate}
      />
    );
  }
  const input = {
    file: columns.variables,
    mapping: editedMapping ?? columns.data.mapping,
  };
  if (!preview.isSuccess) {
    return (
      <ColumnsStep
        fileName={input.file.name}
        table={columns.data}
        mapping={input.mapping}
        onMappingChange={setEditedMapping}
        isLoading={preview.isPending}
        error={preview.error}
        onContinue={() => preview.mutate(input)}
        onBack={restartImport}
      />
    );
  }
  if (commit.isPending) {
    return (
      <SavingStep
        savedCount={commit.savedCount}
        totalCount={preview.data.created + preview.data.updated}
      />
    );
  }
  if (commit.isSuccess) {
    return <ResultStep result={commit.data} onRestart={restartImport} />;
  }
  return (
    <PreviewStep
      result={preview.data}
      error={commit.error}
      onCommit={() => commit.mutate({ ...input, importId: device.createId() })}
      onBack={() => {
        preview.reset();
        commit.reset();
      }}
    />
  );
}
