import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { TabScreenProps } from '@/shared/types/navigation';

/** The day that the Today tab shows. It returns to today on a new day and on a second tab press. */
export function useSelectedDate({ navigation, route }: TabScreenProps<'Today'>) {
  const { today } = useLocalContext();
  const previousToday = useRef(today);

  useEffect(() => {
    if (previousToday.current !== today) {
      previousToday.current = today;
      navigation.setParams({ date: undefined });
    }
    return navigation.addListener('tabPress', () => {
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.setParams({ date: undefined });
      }
    });
  }, [navigation, today]);

  function selectDate(date: LocalDate) {
    Keyboard.dismiss();
    navigation.setParams({ date: date === today ? undefined : date });
  }

  return { selectedDate: route.params?.date ?? today, selectDate };
}
