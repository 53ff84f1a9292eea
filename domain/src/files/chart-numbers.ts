import type { Typed } from "../typed-numbers";

/** The numbers in a chart file, however the office's spreadsheet writes them. */

export type Mark = "." | ",";

/** What a lone mark before three digits means in one column. Null when nothing settles it. */
export type MarkMeaning = (mark: Mark) => "decimals" | "thousands" | null;

const eitherWay = /^[1-9]\d{0,2}[.,]\d{3}$/;
const written: Record<Mark, RegExp> = {
  ".": /^(?=.*\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?$/,
  ",": /^(?=.*\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?$/,
};
const marks: Mark[] = [".", ","];
const fraction = /^(?:(\d+)[\s-]+)?(\d+) ?[/⁄] ?(2|4|8|16|32|64)$/;

/** The marks that these cells use for decimals beyond doubt. */
export function decimalMarksOf(cells: readonly string[]): Mark[] {
  const clear = cells.filter((cell) => !eitherWay.test(cell));
  return marks.filter((mark) =>
    clear.some((cell) => cell.includes(mark) && written[mark].test(cell)),
  );
}

function valueOf(text: string, decimalMark?: Mark): number {
  const [whole = "", decimals = ""] = decimalMark
    ? text.split(decimalMark)
    : [text];
  return Number(`0${whole.replace(/\D/g, "")}.${decimals}`);
}

/** The error finishes a sentence that starts with the cell. */
export function readNumber(text: string, meaningOf: MarkMeaning): Typed {
  if (eitherWay.test(text)) {
    const mark = text.includes(".") ? "." : ",";
    const meaning = meaningOf(mark);
    return meaning
      ? { value: valueOf(text, meaning === "decimals" ? mark : undefined) }
      : {
          error: `could mean ${valueOf(text)} or ${valueOf(text, mark)}. Write thousands with no separator, and decimals to two or four places`,
        };
  }
  const mark = marks.find((candidate) => written[candidate].test(text));
  if (mark) return { value: valueOf(text, mark) };
  if (/^[\d.,]+E[+-]\d+$/i.test(text))
    return {
      error:
        "may have been rounded by a spreadsheet. Format the column as plain numbers",
    };
  return {
    error: /^[-−][\d.,]+$/.test(text) ? "is below zero" : "is not a number",
  };
}

/** "41 17/32", "41-1/2" or "41½". Null for anything else. */
export function readFraction(text: string): number | null {
  const spelled = text
    .replace(/[¼-¾⅛-⅞]/, " $&")
    .normalize("NFKC")
    .trim();
  const [, inches = 0, parts, of] = fraction.exec(spelled) ?? [];
  return Number(parts) < Number(of)
    ? Number(inches) + Number(parts) / Number(of)
    : null;
}
