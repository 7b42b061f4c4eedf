import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { exportBom } from '@/domain/api/bomExport';
import type { Robot } from '@/domain/parts/robots';
import { useAction } from '@/src/hooks/api/useAction';
import { shareFile } from '@/src/lib/media/shareFile';
import { connection } from '@/src/stores/account';

export function ExportButton({ robot }: { robot: Robot }): ReactElement {
  const exporting = useAction(async () => {
    const csv = await connection().api(exportBom, { params: { id: robot.id } });
    await shareFile(`${robot.name} BOM.csv`, new Uint8Array(csv), 'text/csv');
  });
  return (
    <Button
      label="Export"
      spokenLabel="Export the BOM as CSV"
      icon={Share}
      size="small"
      variant="outline"
      busy={exporting.isPending}
      onPress={exporting.mutate}
    />
  );
}
