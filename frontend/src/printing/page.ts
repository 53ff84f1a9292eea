import { palette } from "@/constants/palette";
import { html, type Markup } from "./html";

const { ink, soft, edge, milk } = palette.day;

interface Page {
  title: string;
  /** With a name, the page starts with a letterhead of it and the title. */
  dairyName?: string;
  /** More for the head, such as a style element. */
  head?: Markup;
  body: Markup;
}

/** Labels and values, one pair a row. A pair with no value is left out. */
export function factTable(
  facts: readonly (readonly [string, string | false | null | undefined])[],
): Markup {
  const rows = facts.map(
    ([label, value]) =>
      value &&
      html`<tr>
        <th scope="row">${label}</th>
        <td class="text">${value}</td>
      </tr>`,
  );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** A whole document for the printer. It loads nothing, so it prints offline. */
export function printablePage({ title, dairyName, head, body }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: 14mm;
          }
          * {
            box-sizing: border-box;
          }
          body {
            margin: 0;
            color: ${ink};
            background: ${milk};
            font:
              11pt/1.4 system-ui,
              sans-serif;
          }
          header {
            margin-bottom: 12pt;
            padding-bottom: 8pt;
            border-bottom: 2pt solid;
          }
          header p {
            margin: 0;
            font-weight: 600;
          }
          h1 {
            margin: 0;
            font-size: 20pt;
          }
          h2 {
            margin: 16pt 0 2pt;
            font-size: 12pt;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 4pt 8pt 4pt 0;
            border-bottom: 0.5pt solid ${edge};
            text-align: left;
            vertical-align: top;
          }
          th {
            color: ${soft};
            font-weight: 400;
          }
          tfoot th,
          tfoot td {
            color: inherit;
            font-weight: 700;
            border: 0;
          }
          .facts th {
            width: 32%;
          }
          .text {
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
          .figure {
            padding-right: 0;
            text-align: right;
            white-space: nowrap;
            font-variant-numeric: tabular-nums;
          }
        </style>
        ${head}
      </head>
      <body>
        ${
          dairyName &&
          html`<header>
            <p>${dairyName}</p>
            <h1>${title}</h1>
          </header>`
        }
        ${body}
      </body>
    </html>`.toString();
}
