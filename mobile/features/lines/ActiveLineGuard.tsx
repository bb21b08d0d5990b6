export function ActiveLineGuard(): null {
  return null;
}
