import { findLayer, type DesignDocument } from '@surimono/document';
import { getWarningKey, type PrintWarning } from '@surimono/preflight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { PrintWarningRow, type PrintWarningActions } from './PrintWarningRow';

/** Each row renders a thumbnail, and a design can have hundreds of warnings. */
const PAGE_SIZE = 20;

interface PrintWarningListProps extends PrintWarningActions {
  document: DesignDocument;
  warnings: readonly PrintWarning[];
}

export function PrintWarningList({ document, warnings, ...actions }: PrintWarningListProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <View role="list" aria-label={t('print.check.title')}>
        {warnings.slice(0, rowCount).map((warning, index) => (
          <PrintWarningRow
            key={getWarningKey(warning)}
            warning={warning}
            layer={findLayer(document, warning.layerId)}
            hasDivider={index > 0}
            {...actions}
          />
        ))}
      </View>
      {warnings.length > rowCount && (
        <Button
          variant="plain"
          label={t('print.check.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
