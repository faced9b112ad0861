// TODO: implement.
export function FavouriteButton(_props: { surnameId: number }): null {
  return null;
}
