export function MembershipRows(): null {
  return null;
}
