import { useServices } from '@/platform/ServicesContext';
import { addFavourite, selectFavouriteKeys, type FavouriteList } from '@/user-data/favourites';
import { useDeleteWithUndo, useUpdateUserData } from '@/user-data/hooks';

/** Returns a function that adds the surname to a list, or removes it with the undo toast. */
export function useToggleFavourite(surnameId: number): (list: FavouriteList) => void {
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  const deleteWithUndo = useDeleteWithUndo();

  return (list) => {
    const address = { listId: list.id, surnameId };
    playHaptic('selection');
    if (list.surnameIds.includes(surnameId))
      deleteWithUndo('favourite', (data) => selectFavouriteKeys(data, address));
    else void updateData((data, now) => addFavourite(data, address, now));
  };
}
