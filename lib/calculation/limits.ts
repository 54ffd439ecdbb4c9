export const MAX_PIPE_COUNT = 500;
export const MAX_DEVICE_COUNT = 500;
export const MAX_OUTLET_COUNT = 500;
/** Of a pipe, a device or an outlet. */
export const MAX_PART_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

/** Counts code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function findLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Use at most ${maxLength} characters. Remove ${excessCount}.`
    : undefined;
}

/** A message for the user if a system has more parts than the limits allow. */
export function findCountError(
  parts: Record<'pipes' | 'devices' | 'outlets', readonly unknown[]>,
): string | undefined {
  if (parts.pipes.length > MAX_PIPE_COUNT)
    return `A system can have at most ${MAX_PIPE_COUNT} pipes. Use Copies for branches that repeat.`;
  if (parts.devices.length > MAX_DEVICE_COUNT)
    return `A system can have at most ${MAX_DEVICE_COUNT} devices.`;
  if (parts.outlets.length > MAX_OUTLET_COUNT)
    return `A system can have at most ${MAX_OUTLET_COUNT} outlets.`;
  return undefined;
}
