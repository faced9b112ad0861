// TODO: implement.
export function AddToListButton(_props: { surnameId: number }): null {
  return null;
}
