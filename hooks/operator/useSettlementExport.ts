import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

export function useSettlementExport(): { isExporting: boolean; onExport: () => void } {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const exportSettlements = useCommand('exportSettlements');

  async function shareExport(): Promise<void> {
    const { result } = await exportSettlements.run({});
    if (!result) return;
    await fileSharing.shareCsv(result.fileName, result.csv);
    if (result.isTruncated) showToast('info', t('operatorSettlement.exportTruncated'));
  }

  return {
    isExporting: exportSettlements.isPending,
    onExport: () => void shareExport().catch(() => showToast('error', t('operatorSettlement.exportFailed'))),
  };
}
