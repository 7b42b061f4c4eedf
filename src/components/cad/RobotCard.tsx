import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Robot } from '@/domain/parts/robots';
import { toRobot, useBomFile } from '@/src/hooks/cad/useBomUpload';
import { useTeamView } from '@/src/stores/team';
import { AssemblySheet } from './AssemblySheet';
import { DeleteRobotSheet } from './DeleteRobotSheet';
import { LinkRow } from './LinkRow';
import { PreviewSheet } from './preview/PreviewSheet';
import { RobotSheet } from './RobotSheet';

/** A robot with its CAD links, and the two ways to add one. */
export function RobotCard({ robot }: { robot: Robot }): ReactElement {
  const destination = toRobot(robot.id);
  const links = [...useTeamView((view) => view.cadLinks).values()].filter(
    ({ robotId }) => robotId === robot.id,
  );
  const upload = useBomFile();
  const [sheet, setSheet] = useState<'robot' | 'delete' | 'assembly'>();
  const isAdmin = useTeamView(({ viewer }) => viewer.role === 'admin');
  const close = (): void => setSheet(undefined);
  const isEmpty = links.length === 0;

  return (
    <Card flush>
      <View className="flex-row items-center gap-3 p-4">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {robot.name}
          </Text>
          <Text variant="small" tone="muted">
            {robot.season} season · {robot.active ? 'Active' : 'Not active'}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label={`Edit ${robot.name}`}
          tone="muted"
          onPress={() => setSheet('robot')}
        />
      </View>
      {links.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
      <View className="gap-3 border-t border-hairline p-4">
        <Text variant="small" tone="muted">
          {isEmpty
            ? 'No CAD yet. Upload a BOM as CSV, XLSX or Onshape’s JSON, or link an Onshape assembly.'
            : 'Add another file or assembly'}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Upload BOM"
            spokenLabel={`Upload BOM for ${robot.name}`}
            icon={Upload}
            size="small"
            variant={isEmpty ? 'primary' : 'outline'}
            className="grow"
            onPress={upload.pick}
          />
          <Button
            label="Link Onshape"
            spokenLabel={`Link Onshape to ${robot.name}`}
            icon={Link}
            size="small"
            variant="outline"
            className="grow"
            onPress={() => setSheet('assembly')}
          />
        </View>
      </View>
      {upload.file && <PreviewSheet destination={destination} file={upload.file} onClose={upload.drop} />}
      {sheet === 'robot' && (
        <RobotSheet robot={robot} onDelete={isAdmin ? () => setSheet('delete') : undefined} onClose={close} />
      )}
      {sheet === 'delete' && <DeleteRobotSheet robot={robot} onClose={close} />}
      {sheet === 'assembly' && (
        <AssemblySheet
          destination={destination}
          note={`Every part of the assembly joins ${robot.name}’s BOM.`}
          onClose={close}
        />
      )}
    </Card>
  );
}
