import type { PickedDocument } from '../../adapters/types';
import type { ImportFileLayout } from '../../api/generated';
import { ColumnsStep } from '../../components/imports/ColumnsStep';
import { FileStep } from '../../components/imports/FileStep';
import { ImportResult } from '../../components/imports/ImportResult';
import { PreviewStep } from '../../components/imports/PreviewStep';
import { useImportDraft } from '../../hooks/imports/useImportDraft';
import { useImportFile } from '../../hooks/imports/useImportFile';

export function CustomerImportScreen() {
  const { upload, errorMessage, isReading, pickFile, clearFile } = useImportFile();
  return upload ? (
    <UploadSteps {...upload} onRestart={clearFile} />
  ) : (
    <FileStep errorMessage={errorMessage} isReading={isReading} onPickFile={pickFile} />
  );
}

interface UploadStepsProps {
  file: PickedDocument;
  layout: ImportFileLayout;
  onRestart(): void;
}

function UploadSteps({ file, layout, onRestart }: UploadStepsProps) {
  const draft = useImportDraft(file, layout);
  if (draft.committedSummary) {
    return <ImportResult summary={draft.committedSummary} onRestart={onRestart} />;
  }
  if (draft.previewSummary) {
    return <PreviewStep summary={draft.previewSummary} draft={draft} onRestart={onRestart} />;
  }
  return <ColumnsStep fileName={file.name} layout={layout} draft={draft} onBack={onRestart} />;
}
