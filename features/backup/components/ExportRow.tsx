import { useSettings } from '@/features/core';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { toLocalDateTime } from '@/shared/domain/timeZone';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

interface ExportRowProps {
  title: string;
  isDisabled: boolean;
}

/** Opens the Export screen, and shows the date of the last export. */
export function ExportRow({ title, isDisabled }: ExportRowProps) {
  const navigation = useStackNavigation();
  const { lastExportAt } = useSettings();
  const { formatter, timeZone } = useLocalContext();
  const date = lastExportAt === null ? null : toLocalDateTime(lastExportAt, timeZone).date;
  return (
    <ListRow
      title={title}
      subtitle={`Last export: ${date ? formatter.formatRelativeDate(date, 'dayMonthShort') : 'Never'}`}
      leading={<Tile icon="upload" color={PALETTE.blue.light} />}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
