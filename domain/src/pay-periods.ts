import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { plusDays } from "./time";

/** A run of calendar dates, with both ends inside it. */
export interface Period {
  from: string;
  to: string;
}

/** Producers are paid twice a month: for the 1st to the 15th, and for the 16th to the month's end. */
export function payPeriodOf(day: string): Period {
  const month = day.slice(0, 7);
  return day <= `${month}-15`
    ? { from: `${month}-01`, to: `${month}-15` }
    : { from: `${month}-16`, to: `${month}-${getDaysInMonth(parseISO(day))}` };
}

export function payPeriodBefore({ from }: Period): Period {
  return payPeriodOf(plusDays(from, -1));
}
