// TODO: implement.
export function ShareCardScreen(): null {
  return null;
}
