/** Folds case and accents, so that "muller" finds "Müller". */
export function searchKey(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}
