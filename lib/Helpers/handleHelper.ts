/** Handles are shown with an @, and are the same whatever their letter case. */
export function spellsHandle(typed: string, handle: string): boolean {
  return typed.trim().replace(/^@/, '').toLowerCase() === handle.toLowerCase();
}
