import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { MyPartsList } from '@/src/components/myParts/MyPartsList';
import { useMyPartsFilter } from '@/src/hooks/myParts/useMyPartsFilter';
import type { ScreenProps } from '@/src/navigation/routes';

export default function MyPartsScreen({ navigation, route }: ScreenProps<'MyParts'>): ReactElement {
  const open = useCallback((partId: string) => navigation.navigate('PartDetail', { partId }), [navigation]);

  // A notification starts the list afresh, so that nothing hides what it announced.
  const { fromNotification } = route.params ?? {};
  const [freshStarts, setFreshStarts] = useState({ fromNotification, count: 0 });
  if (fromNotification !== freshStarts.fromNotification)
    setFreshStarts({ fromNotification, count: freshStarts.count + (fromNotification ? 1 : 0) });

  const { chooseRobot, chooseMachine } = useMyPartsFilter();
  useEffect(() => {
    if (!fromNotification) return;
    chooseRobot(null);
    chooseMachine(null);
    // Left in the address, it would clear the filters again at each reload.
    navigation.setParams({ fromNotification: undefined });
  }, [fromNotification, chooseRobot, chooseMachine, navigation]);

  return <MyPartsList key={freshStarts.count} onOpen={open} />;
}
