/** An open dialog owns the keyboard, so page-level key handlers check this first. */
export function isDialogOpen(): boolean {
  return document.querySelector("[aria-modal]") !== null;
}
