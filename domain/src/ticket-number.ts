/** What people call a ticket: the start of its id, short enough to read out. The office can search by it. */
export function ticketNumber(id: string): string {
  return id.slice(0, 8).toUpperCase();
}
