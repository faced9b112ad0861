// TODO: implement.
export function FavouritesScreen(): null {
  return null;
}
