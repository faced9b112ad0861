// TODO: implement.
export function PrivacyScreen(): null {
  return null;
}
