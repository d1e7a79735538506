import type { DesignDocument } from '@surimono/document';
import type { PrintWarning } from '@surimono/preflight';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ThemedText } from '@/components/common/ThemedText';
import { PrintWarningList } from '@/components/print/PrintWarningList';

interface WarningSheetProps {
  visible: boolean;
  document: DesignDocument;
  warnings: PrintWarning[];
  colorName: string;
  canAccept: boolean;
  onAccept(): void;
  onEdit(): void;
  onClose(): void;
}

/** Lists the print warnings for one color, and lets the member accept them or return to the editor. */
export function WarningSheet({
  visible,
  document,
  warnings,
  colorName,
  canAccept,
  onAccept,
  onEdit,
  onClose,
}: WarningSheetProps) {
  const { t } = useTranslation();
  // Both choices leave the screen, which must wait until the sheet has gone.
  const choiceRef = useRef<'accept' | 'edit' | null>(null);

  function closeWithChoice(choice: typeof choiceRef.current) {
    choiceRef.current = choice;
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('commerce.proof.warningCount', { count: warnings.length })}
      onClose={() => closeWithChoice(null)}
      onDismissed={() =>
        choiceRef.current && { accept: onAccept, edit: onEdit }[choiceRef.current]()
      }
      footer={
        <>
          <Button label={t('commerce.proof.fixInEditor')} onPress={() => closeWithChoice('edit')} />
          <Button
            variant="tonal"
            label={t('commerce.proof.accept')}
            disabled={!canAccept}
            onPress={() => closeWithChoice('accept')}
          />
        </>
      }
    >
      <ThemedText tone="muted">
        {t('commerce.proof.warningIntroduction', { color: colorName })}
      </ThemedText>
      <PrintWarningList document={document} warnings={warnings} />
    </Sheet>
  );
}
