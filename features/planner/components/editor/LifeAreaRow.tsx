import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { useCreatedRecord } from '../../hooks/useCreatedRecord';
import { PickerRow } from './PickerRow';

interface LifeAreaRowProps {
  lifeAreas: readonly LifeArea[];
  value: string | null;
  onChange: (lifeAreaId: string | null) => void;
}

export function LifeAreaRow({ lifeAreas, value, onChange }: LifeAreaRowProps) {
  const navigation = useStackNavigation();
  const reserveId = useCreatedRecord(lifeAreas, onChange);
  return (
    <PickerRow
      title="Life area"
      icon="compass"
      color={PALETTE.violet.light}
      value={value}
      onChange={onChange}
      options={[
        { value: null, label: 'None', leading: <Tile icon="minus" color={PALETTE.slate.light} /> },
        ...lifeAreas.map(({ id, name, color }) => ({
          value: id,
          label: name,
          leading: <Tile name={name} color={color} />,
        })),
      ]}
      createAction={{
        label: 'New life area',
        onPress: () => navigation.navigate('LifeAreaEditor', { lifeAreaId: reserveId() }),
      }}
    />
  );
}
