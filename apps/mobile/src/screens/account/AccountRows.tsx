export function AccountRows(): null {
  return null;
}
