/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from an office server on plain HTTP. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (slot, index: number) => {
    const byte = random[index] ?? 0;
    return (slot === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
