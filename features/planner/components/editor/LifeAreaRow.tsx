import { useServices } from '@/features/core';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { useCreatedRecord } from '@/shared/hooks/useCreatedRecord';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { PickerRow } from './PickerRow';

interface LifeAreaRowProps {
  lifeAreas: readonly LifeArea[];
  value: string | null;
  onChange: (lifeAreaId: string | null) => void;
}

export function LifeAreaRow({ lifeAreas, value, onChange }: LifeAreaRowProps) {
  const navigation = useStackNavigation();
  const { generateId } = useServices();
  const watchLifeArea = useCreatedRecord(lifeAreas, onChange);

  function createLifeArea() {
    const lifeAreaId = generateId();
    watchLifeArea(lifeAreaId);
    navigation.navigate('LifeAreaEditor', { lifeAreaId });
  }

  return (
    <PickerRow
      title="Life area"
      icon="compass"
      color={PALETTE.violet.light}
      value={value}
      onChange={onChange}
      options={[
        { value: null, label: 'None', leading: <Tile icon="minus" color={PALETTE.slate.light} /> },
        ...lifeAreas.map(({ id, name, icon, color }) => ({
          value: id,
          label: name,
          leading: <Tile icon={icon} name={name} color={color} />,
        })),
      ]}
      createAction={{ label: 'New life area', onPress: createLifeArea }}
    />
  );
}
