import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** A list's selection mode. selectedIds is null outside it, and Android's back button ends it. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  const toggleId = useCallback((id) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(id)) ids.delete(id);
      else ids.add(id);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
