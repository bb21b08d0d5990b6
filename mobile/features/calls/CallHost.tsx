export function CallHost(): null {
  return null;
}
